// A phone's navigator detaches closed tabs itself.
export { Fragment as HiddenUnlessOpen } from 'react';
