/** A teal rectangle, in the form that Playwright's file chooser takes. */
export const PNG_FILE = {
  name: 'x-ray.png',
  mimeType: 'image/png',
  buffer: Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAEAAAAAwCAMAAACWlYwtAAAAA1BMVEUAgIBxQSaxAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAGklEQVRIie3BgQAAAADDoPlTX+AIVQEAAHQNDDAAAWReGocAAAAASUVORK5CYII=',
    'base64',
  ),
};

/** Uploads through the API as `client`, a user or a member client, and returns the file's summary. */
export async function uploadFile(client, { name, buffer } = PNG_FILE) {
  const basePath = client.user ? `/organisations/${client.id}` : '/me';
  const body = new FormData();
  body.append('file', new Blob([buffer]), name);
  const response = await fetch(
    `${process.env.PREVIEW_API_URL}${basePath}/files`,
    {
      method: 'POST',
      headers: { Authorization: `Bearer ${(client.user ?? client).token}` },
      body,
    },
  );
  if (!response.ok) {
    throw new Error(`the upload of ${name} returned ${response.status}`);
  }
  return response.json();
}

/** Answers the open source sheet with a photo from the gallery, or with another file. */
export async function chooseFile(page, file = PNG_FILE) {
  const name = file.mimeType.startsWith('image/')
    ? 'Choose from gallery'
    : 'Choose a file';
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name }).click();
  await (await fileChooser).setFiles(file);
}
