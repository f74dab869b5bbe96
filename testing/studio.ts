import { randomUUID } from 'node:crypto';

export const PREMIUM_PROFILE = {
  plan: 'premium',
  studioCredits: 19,
  creditsResetAt: '2031-07-01',
};

export function buildStudioCard(koi, values = {}) {
  const id = randomUUID();
  return {
    id,
    koiId: koi.id,
    code: 'K7F2-9QHM',
    qrPayload: 'https://ikemori.test/cards/K7F2-9QHM',
    name: koi.name,
    variety: koi.variety,
    sex: koi.sex,
    birthYear: 2022,
    lengthCm: 54,
    isIllustration: false,
    isPublic: true,
    isTransferred: false,
    imageUrl: `/media/${id}`,
    thumbnailUrl: `/media/${id}/thumbnail`,
    createdAt: '2026-06-01T12:00:00Z',
    ...values,
  };
}

function buildParent({ id, name, variety }) {
  return { koiId: id, name, variety, traits: [], ageYears: 6, lengthCm: 58 };
}

export function buildPairing(female, male, values = {}) {
  return {
    id: randomUUID(),
    female: buildParent(female),
    male: buildParent(male),
    varieties: [
      { variety: 'kohaku', name: 'Kohaku', pct: 45 },
      { variety: 'benigoi', name: 'Benigoi', pct: 30 },
      { variety: 'shiroMuji', name: 'Shiro Muji', pct: 25 },
    ],
    traits: [],
    confidence: 'moderate',
    inbreedingCoefficient: 0,
    notes: [{ code: 'sameVariety', level: 'good', parent: null }],
    reasoning: 'A classic cross.',
    imageUrl: null,
    createdAt: '2026-06-01T12:00:00Z',
    ...values,
  };
}
