import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { StatementExporter } from '../../global/AppDependencies';

// iOS ignores the `@page` rule and defaults to US Letter without margins. Values are in points.
const A4_PAGE = { width: 595, height: 842, margins: { top: 42, right: 42, bottom: 42, left: 42 } };

/** expo-print writes here, so removing the directory also removes a file that was never renamed. */
function getOutputDirectory(): Directory {
  return new Directory(Paths.cache, 'Print');
}

export const deviceStatementExporter: StatementExporter = {
  async exportPdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    const outputFile = new File(getOutputDirectory(), fileName);
    await new File(uri).move(outputFile, { overwrite: true });
    // The file outlives the share sheet, because the receiving app can read it later.
    await shareAsync(outputFile.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: fileName,
    });
  },
  async removeGeneratedFiles() {
    const outputDirectory = getOutputDirectory();
    if (outputDirectory.exists) outputDirectory.delete();
  },
};
