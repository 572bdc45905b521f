import { withoutDirectionMarks } from '@fundbook/shared';

let lastFrame: HTMLIFrameElement | undefined;

/** From a frame of its own, which a change to the fund cannot replace while the dialog is open. */
export async function printPage(html: string): Promise<void> {
  lastFrame?.remove();
  const frame = (lastFrame = Object.assign(document.createElement('iframe'), { srcdoc: html }));
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  Object.assign(frame.style, { position: 'fixed', visibility: 'hidden' });
  await new Promise((loaded) => document.body.appendChild(frame).addEventListener('load', loaded));

  // Browsers name the PDF after the tab.
  const { title } = document;
  document.title = withoutDirectionMarks(frame.contentDocument?.title ?? title);
  frame.contentWindow?.print();
  document.title = title;
}

export const sharePdf = undefined;
