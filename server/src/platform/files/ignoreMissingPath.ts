/** A `catch` handler that turns ENOENT into undefined. */
export function ignoreMissingPath(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') {
    throw error;
  }
}
