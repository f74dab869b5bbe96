/** Responses of the market, inbox and transfer endpoints. */
const CREATED_AT = '2026-06-01T08:00:00Z';

export function buildStorefront(values = {}) {
  return {
    slug: 'canal-koi',
    displayName: 'Canal Koi',
    createdAt: CREATED_AT,
    listingCount: 1,
    shareUrl: 'https://ikemori.test/s/canal-koi',
    ...values,
  };
}

export function buildListing(values = {}) {
  return {
    id: 'listing-1',
    status: 'active',
    koiId: 'koi-1',
    name: 'Hana',
    variety: 'kohaku',
    traits: [],
    sex: 'f',
    lengthCm: 52,
    birthYear: 2022,
    breeder: null,
    price: 89000,
    currency: 'EUR',
    town: 'Utrecht',
    country: 'NL',
    description: '',
    createdAt: CREATED_AT,
    isReserved: false,
    thumbnailUrl: null,
    photoUrls: [],
    measurements: [],
    mother: null,
    father: null,
    seller: buildStorefront(),
    shareUrl: 'https://ikemori.test/l/listing-1',
    ...values,
  };
}

export function buildMessage(values = {}) {
  return {
    threadId: 'thread-1',
    number: 1,
    senderId: 'other-keeper',
    text: 'Is she still available?',
    createdAt: CREATED_AT,
    ...values,
  };
}

export function buildThread(values = {}) {
  return {
    id: 'thread-1',
    listing: buildListing(),
    isSeller: false,
    ownKoiId: null,
    otherName: 'Canal Koi',
    isBlocked: false,
    unreadCount: 0,
    lastMessage: buildMessage(),
    ...values,
  };
}

export const TRANSFER_CONTENTS = {
  measurementCount: 11,
  photoCount: 6,
  historyEventCount: 4,
  waterTestCount: 1250,
  ancestorCount: 2,
};

export function buildTransfer(values = {}) {
  return {
    id: 'transfer-1',
    status: 'pending',
    isIncoming: true,
    koiName: 'Hana',
    variety: 'kohaku',
    ownKoiId: null,
    otherName: 'Canal Koi',
    toEmail: null,
    threadId: null,
    createdAt: CREATED_AT,
    expiresAt: '2026-07-01T08:00:00Z',
    contents: TRANSFER_CONTENTS,
    lengthCm: 52,
    photoUrl: null,
    ...values,
  };
}

export function findLastRequest(requests, route) {
  return requests.findLast((request) => request.route === route);
}
