/** In a browser, the link that sign-in follows is the page's own address. */
export const forgetLink = () => history.replaceState(null, '', '/app/');
