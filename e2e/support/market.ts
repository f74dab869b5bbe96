import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { API_URL } from './environment';

const LENGTHS_BY_DATE = {
  '2024-05-01': 28,
  '2025-05-01': 41,
  '2026-05-01': 52,
};

/** Creates the koi Hana with three measurements, and returns its id. */
export async function createMeasuredKoi(account, fields = {}) {
  const koiId = await account.createRecord('koi', {
    name: 'Hana',
    variety: 'kohaku',
    sex: 'f',
    ...fields,
  });
  for (const [date, lengthCm] of Object.entries(LENGTHS_BY_DATE))
    await account.createRecord('measurement', { koiId, date, lengthCm });
  return koiId;
}

/** Uploads the portrait of `variety` on green as a photo of the koi, and returns its id. */
export async function uploadKoiPhoto(account, koiId, variety = 'kohaku') {
  const takenAt = new Date().toISOString();
  const photoId = await account.createRecord('photo', { koiId, takenAt });
  const image = sharp(`assets/koi/${variety}.webp`).flatten({
    background: '#1d4a44',
  });
  const body = new FormData();
  body.append('photoId', photoId);
  body.append('file', new Blob([await image.jpeg().toBuffer()]), 'koi.jpg');
  const headers = { Authorization: `Bearer ${account.token}` };
  const response = await fetch(`${API_URL}/media`, {
    method: 'POST',
    headers,
    body,
  });
  if (!response.ok) throw new Error(`POST /media answered ${response.status}`);
  return photoId;
}

export async function createListing(account, koiId, fields = {}) {
  const { id } = await account.call('PUT', `/koi/${koiId}/listing`, {
    price: 89000,
    currency: 'EUR',
    town: 'Utrecht',
    country: 'NL',
    ...fields,
  });
  return id;
}

export function sendMessage(account, threadId, text) {
  const body = { text, idempotencyKey: randomUUID() };
  return account.call('POST', `/inbox/threads/${threadId}/messages`, body);
}
