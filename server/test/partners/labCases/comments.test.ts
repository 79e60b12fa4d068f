import { beforeEach, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { PDF_CONTENT, uploadTestFile } from '../../support/files.js';
import {
  createTestLabCase,
  createTestPartner,
  getLabCase,
} from '../../support/labCases.js';
import { listNotificationCodes } from '../../support/notifications.js';

let clinic;
let lab;
let labCase;
let casePath;

beforeEach(async () => {
  clinic = await createTestClinic();
  lab = await createTestPartner();
  labCase = await createTestLabCase(clinic, lab);
  casePath = `/lab-cases/${labCase.id}`;
});

function createComment(member, body = { text: 'Which shade?' }) {
  return readBody(member.post(`${casePath}/comments`, body));
}

it('lists the comments of both parties in order', async () => {
  await createComment(lab);
  await createComment(clinic, { text: 'A2.' });

  const { comments } = await getLabCase(lab, labCase);

  expect(comments).toMatchObject([
    { authorOrgId: lab.id, text: 'Which shade?' },
    { authorOrgId: clinic.id, text: 'A2.' },
  ]);
});

it('notifies the other party', async () => {
  await createComment(lab);

  expect(await listNotificationCodes(clinic.user)).toEqual(['case_commented']);
});

it("serves a comment's attachment to the other party", async () => {
  const file = await uploadTestFile(lab, {
    name: 'design.pdf',
    content: PDF_CONTENT,
  });
  await createComment(lab, { attachmentFileIds: [file.id] });

  const content = await readBody(clinic.get(`${casePath}/files/${file.id}`));

  expect(content).toEqual(PDF_CONTENT);
});

it('returns 422 for a comment without text or files', async () => {
  const response = await lab.post(`${casePath}/comments`, { text: ' ' });

  expect(response.body.errors).toEqual([{ field: 'text', code: 'required' }]);
});

it('keeps the attachments of a comment whose text is edited', async () => {
  const file = await uploadTestFile(lab);
  const comment = await createComment(lab, { attachmentFileIds: [file.id] });

  const edited = await readBody(
    lab.patch(`${casePath}/comments/${comment.id}`, { text: 'The margin.' }),
  );

  expect(edited).toMatchObject({
    text: 'The margin.',
    isEdited: true,
    attachments: [file],
  });
});

it('deletes a comment with its files', async () => {
  const file = await uploadTestFile(lab);
  const comment = await createComment(lab, { attachmentFileIds: [file.id] });

  await readBody(lab.delete(`${casePath}/comments/${comment.id}`));

  expect(await getLabCase(clinic, labCase)).toMatchObject({
    comments: [],
    fileCount: 0,
  });
});

it.each(['patch', 'delete'])(
  "returns 403 for a %s of the other party's comment",
  async method => {
    const comment = await createComment(lab);

    const response = await clinic[method](
      `${casePath}/comments/${comment.id}`,
      { text: 'Changed' },
    );

    expect(response.status).toBe(403);
  },
);
