import { File } from 'expo-file-system';
import { fetch } from 'expo/fetch';

import type { Watch } from '@/core/base/deadline';
import type { DriveNetwork, HttpReply, HttpRequest } from '@/core/sync/drive/native';

// This is the only file in the app that may use the network. ESLint holds that.

const ORIGIN = 'https://www.googleapis.com';
const DRIVE_PATH = /^\/(upload\/)?drive\/v3\//;

/** expo-file-system tells the status of a refused download only in its error's words. */
const REFUSED_DOWNLOAD = /response has status:? (\d{3})/;

async function download({ url, headers }: HttpRequest, file: File, watch: Watch): Promise<HttpReply> {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  try {
    await File.downloadFileAsync(url, file, { headers, idempotent: true, ...watch });
    return { status: 200, headers: {}, body: '' };
  } catch (error) {
    // A broken download leaves part of a file.
    if (file.exists) file.delete();
    const status = REFUSED_DOWNLOAD.exec(String(error))?.[1];
    if (!status) throw error;
    return { status: Number(status), headers: {}, body: '' };
  }
}

export const driveNetwork: DriveNetwork = {
  origin: ORIGIN,
  async send(request, watch) {
    const { url, method, headers } = request;
    const { origin, pathname } = new URL(url);
    if (origin !== ORIGIN || !DRIVE_PATH.test(pathname))
      throw new Error('Pegline talks to Google Drive only.');

    if ('toFile' in request) return download(request, new File(request.toFile), watch);
    if ('fromFile' in request)
      return new File(request.fromFile).upload(url, { httpMethod: 'PUT', headers, ...watch });
    const { body } = request;
    const response = await fetch(url, {
      method,
      headers,
      body,
      signal: watch.signal,
      credentials: 'omit',
    });
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: await response.text(),
    };
  },
};
