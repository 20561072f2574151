import type { ImportSummary } from '../repositories/rosterImports.js';

/** Formats tab-separated lines. nameSchema keeps tabs and line breaks out of the values. */
export function formatTable(
  headers: string[],
  rows: (string | number)[][],
): string {
  return [headers, ...rows].map(cells => cells.join('\t')).join('\n');
}

export function formatActiveStatus(active: boolean): string {
  return active ? 'active' : 'deactivated';
}

export function formatImportSummary(
  entityName: 'driver' | 'vehicle',
  summary: ImportSummary,
): string {
  const {
    addedCount,
    updatedCount,
    unchangedCount,
    deactivatedLabels,
    unlistedCount,
  } = summary;
  const lines = [
    `Imported ${entityName}s: ${addedCount} added, ${updatedCount} updated, ${unchangedCount} unchanged.`,
    ...deactivatedLabels.map(
      label =>
        `${label} stays deactivated; reactivate-${entityName} restores it.`,
    ),
  ];
  if (unlistedCount > 0) {
    lines.push(
      `Active ${entityName}s that the file does not list: ${unlistedCount}. They stay active.`,
    );
  }
  return lines.join('\n');
}
