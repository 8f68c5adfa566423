/** GitHub's largest page, which the backend asks for unless told otherwise. */
export const PAGE_SIZE = 100;
