/** GitHub's largest page, which the backend always asks for. */
export const PAGE_SIZE = 100;
