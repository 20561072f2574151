import Papa from 'papaparse';
import { getSuccessBody, type ApiClient } from './apiClient.js';

/** Returns the rows of an export, keyed by header. */
export async function downloadCsvRows(
  api: ApiClient,
  fileNameAndQuery: string,
) {
  const response = await api.get(`/officer/exports/${fileNameAndQuery}`);
  getSuccessBody(response);
  return Papa.parse<Record<string, string>>(response.text, {
    header: true,
    skipEmptyLines: true,
  }).data;
}
