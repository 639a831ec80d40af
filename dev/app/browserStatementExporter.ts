import type { StatementExporter } from '../../app/src/global/AppDependencies';

const FRAME_ID = 'statement-frame';

async function removeFrame(): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
}

/** Opens the print dialog of the browser for a hidden frame, which stays until the next export. */
export const browserStatementExporter: StatementExporter = {
  async exportPdf({ html, fileName }) {
    await removeFrame();
    const frame = Object.assign(document.createElement('iframe'), {
      id: FRAME_ID,
      title: fileName,
      srcdoc: html,
    });
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    // "Save as PDF" takes the file name from the title of the top document.
    const { title } = document;
    document.title = fileName.replace(/\.pdf$/, '');
    frame.contentWindow?.print();
    document.title = title;
  },
  removeGeneratedFiles: removeFrame,
};
