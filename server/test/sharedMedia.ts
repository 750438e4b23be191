/** Media files are named by their content, so the tests that load the demo render its pictures once. */
export const SHARED_MEDIA_ENVIRONMENT = { MEDIA_DIR: '.cache/media' };
