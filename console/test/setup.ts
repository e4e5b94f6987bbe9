import '@testing-library/jest-dom/vitest';

import { cleanup } from '@testing-library/react';
import { afterEach } from 'vitest';

import { startI18n } from '@/i18n/language';

// jsdom implements neither modal dialogs, popovers nor scrolling.
HTMLDialogElement.prototype.showModal = function () {
  this.open = true;
};
HTMLDialogElement.prototype.close = function () {
  this.open = false;
};
HTMLElement.prototype.showPopover = () => {};
HTMLElement.prototype.hidePopover = () => {};
HTMLElement.prototype.scrollIntoView = () => {};

startI18n();
afterEach(cleanup);
