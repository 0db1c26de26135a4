import type { ConfirmationRequest } from '../../src/services';
import { createElement } from './createElement';

/** Stands in for a native dialog. `body` replaces the message. Resolves to true on confirm. */
export function showDialog(
  request: ConfirmationRequest,
  body: HTMLElement = createElement('p', { textContent: request.message }),
): Promise<boolean> {
  const form = createElement('form', { method: 'dialog' });
  form.append(
    createElement('button', { value: 'cancel', textContent: request.cancelLabel }),
    createElement('button', {
      value: 'confirm',
      textContent: request.confirmLabel,
      className: request.isDestructive ? 'destructive' : '',
    }),
  );
  const dialog = createElement('dialog', { role: 'alertdialog', ariaLabel: request.title });
  dialog.append(createElement('h2', { textContent: request.title }), body, form);
  document.body.append(dialog);
  dialog.showModal();
  dialog.focus();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'confirm');
    });
  });
}
