import { randomUUID } from 'node:crypto';
import { callApi } from '../support/accounts';
import { API_URL } from '../support/environment';
import { expect, getButton, getField, getText } from '../support/fixtures';
import {
  createListing,
  createMeasuredKoi,
  sendMessage,
  uploadKoiPhoto,
} from '../support/market';
import { defineScreenshots } from '../support/screenshots';

const EMPTY_PAGE = {
  json: { listings: [], products: [], nextCursor: null },
  headers: { 'Access-Control-Allow-Origin': '*' },
};

async function findDemoListing() {
  const { listings } = await callApi(
    'GET',
    '/listings?storefront=canal-side-koi'
  );
  return listings[0].id;
}

defineScreenshots('market', async ({ t, capture, openPhone }) => {
  const page = await openPhone({ path: '/market' });
  await expect(getButton(page, /Utrecht/)).toBeVisible();
  await capture(page, 'market-grid');
  await getButton(page, t('market:filter.all')).click();
  await getField(page, t('market:filter.minLengthCm')).fill('140');
  await capture(page, 'market-filter');
  await getButton(page, t('common:actions.apply')).click();
  await getButton(page, t('common:actions.search')).click();
  await expect(getText(page, t('market:noMatches.title'))).toBeVisible();
  await capture(page, 'market-no-matches');
  await getButton(page, t('market:search.close')).click();
  await page.getByRole('radio', { name: t('market:sections.shop') }).click();
  await expect(getText(page, 'KH drop test')).toBeVisible();
  await capture(page, 'market-shop');
});

defineScreenshots('market states', async ({ t, capture, openPhone }) => {
  const page = await openPhone({ path: `/listings/${randomUUID()}` });
  await expect(getText(page, t('market:listing.goneTitle'))).toBeVisible();
  await capture(page, 'market-listing-gone');
  let releaseResponse;
  const isReleased = new Promise((resolve) => (releaseResponse = resolve));
  await page.route(/\/(listings|products)\?/, (route) =>
    isReleased.then(() => route.fulfill(EMPTY_PAGE))
  );
  await getButton(page, t('market:listing.browse')).click();
  await capture(page, 'market-loading');
  releaseResponse();
  await expect(getText(page, t('market:empty.title'))).toBeVisible();
  await capture(page, 'market-empty');
  await page.getByRole('radio', { name: t('market:sections.shop') }).click();
  await expect(getText(page, t('market:shop.emptyTitle'))).toBeVisible();
  await capture(page, 'market-shop-empty');
  await page.unrouteAll();
  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: t('market:shop.food') }).click();
  await expect(getButton(page, t('common:actions.retry'))).toBeVisible();
  await capture(page, 'market-offline');
});

defineScreenshots(
  'listing',
  async ({ t, capture, openPhone, createAccount }) => {
    const path = `/listings/${await findDemoListing()}`;
    const page = await openPhone({ account: await createAccount(), path });
    await expect(getButton(page, t('market:listing.message'))).toBeVisible();
    await capture(page, 'listing-detail');
    await getButton(page, t('market:listing.report')).scrollIntoViewIfNeeded();
    await capture(page, 'listing-detail-end');
    await getButton(page, t('market:listing.report')).click();
    await page.getByRole('radio', { name: t('market:report.scam') }).click();
    await capture(page, 'listing-report');
    await getButton(page, t('common:actions.close')).click();
    await getButton(page, /^Canal Side Koi/).click();
    await expect(getButton(page, /Utrecht/)).toBeVisible();
    await capture(page, 'listing-storefront');
  }
);

defineScreenshots(
  'selling',
  async ({ t, capture, openPhone, createAccount }) => {
    const account = await createAccount({ display_name: 'Mill Pond Koi' });
    const koiId = await createMeasuredKoi(account);
    await uploadKoiPhoto(account, koiId, 'tancho');
    await uploadKoiPhoto(account, koiId);
    const page = await openPhone({ account, path: '/storefronts' });
    await expect(
      getText(page, t('market:storefront.emptyTitle'))
    ).toBeVisible();
    await capture(page, 'selling-storefront-empty');
    await getButton(page, t('market:storefront.edit')).click();
    await capture(page, 'selling-storefront-form');
    await getButton(page, t('common:actions.close')).click();
    await getButton(page, t('market:storefront.sell')).click();
    await page.getByRole('radio', { name: 'Hana' }).click();
    await getField(page, t('market:form.price')).fill('offers');
    await getField(page, t('market:form.town')).fill('Delft');
    await getButton(page, new RegExp(`^${t('market:form.country')}`)).click();
    await page.getByRole('radio').first().click();
    await getButton(page, t('market:form.publish')).click();
    await capture(page, 'selling-form');
    await getField(page, t('market:form.price')).fill('1.250');
    await getButton(
      page,
      t('market:form.hiddenPhoto').replace('{{number}}', '2')
    ).click();
    await getButton(page, t('market:form.publish')).click();
    await expect(getButton(page, t('market:listing.edit'))).toBeVisible();
    await capture(page, 'selling-listing');
    await getButton(page, t('market:close.withdrawn.action')).click();
    await capture(page, 'selling-withdraw');
    await getButton(page, t('market:close.withdrawn.action')).click();
    await expect(
      getText(page, t('market:storefront.emptyTitle'))
    ).toBeVisible();
  }
);

defineScreenshots(
  'inbox and transfer',
  async ({ t, capture, openPhone, createAccount }) => {
    const seller = await createAccount({ display_name: 'Mill Pond Koi' });
    const buyer = await createAccount({
      display_name: 'Birch Hill Water Garden',
    });
    await buyer.createRecord('pond', { name: 'Garden', volumeL: 12000 });
    const koiId = await createMeasuredKoi(seller);
    const page = await openPhone({ account: buyer, path: '/inbox' });
    await expect(getText(page, t('inbox:empty.title'))).toBeVisible();
    await capture(page, 'inbox-empty');
    await getButton(page, t('transfers:title')).click();
    await expect(getText(page, t('transfers:empty.title'))).toBeVisible();
    await capture(page, 'transfer-empty');
    await getButton(page, t('common:actions.back')).click();

    const listingId = await createListing(seller, koiId);
    const thread = await buyer.call('POST', `/listings/${listingId}/thread`);
    await sendMessage(buyer, thread.id, 'Is Hana still available?');
    await sendMessage(
      seller,
      thread.id,
      'She is. Come on Saturday, and I will transfer her records when you collect her.'
    );
    const sellerPage = await openPhone({
      account: seller,
      path: `/koi/${koiId}/transfer`,
    });
    await getField(sellerPage, t('transfers:form.email')).fill(buyer.email);
    await expect(
      getText(sellerPage, t('transfers:contents.title'))
    ).toBeVisible();
    await capture(sellerPage, 'transfer-form');
    await seller.call('POST', '/transfers', { koiId, threadId: thread.id });
    await sellerPage.goto('/transfers');
    await expect(getButton(sellerPage, /^Hana/)).toBeVisible();
    await capture(sellerPage, 'transfer-list');
    await getButton(sellerPage, /^Hana/).click();
    await expect(
      getButton(sellerPage, t('transfers:cancel.action'))
    ).toBeVisible();
    await capture(sellerPage, 'transfer-outgoing');

    await expect(getText(page, t('transfers:waiting'))).toBeVisible();
    await capture(page, 'inbox-list');
    await getButton(page, /^Mill Pond Koi, Hana/).click();
    await expect(getText(page, 'Is Hana still available?')).toBeVisible();
    await capture(page, 'inbox-thread');
    await getButton(page, t('transfers:review')).click();
    await expect(getText(page, t('transfers:contents.title'))).toBeVisible();
    await capture(page, 'transfer-incoming');
    await getButton(page, t('transfers:accept')).click();
    await expect(
      getButton(page, t('transfers:open').replace('{{koi}}', 'Hana'))
    ).toBeEnabled();
    await capture(page, 'transfer-accepted');
    await buyer.call('PUT', `/inbox/threads/${thread.id}/block`, {
      isBlocked: true,
    });
    await getButton(page, t('common:actions.back')).click();
    await expect(getButton(page, t('inbox:block.undo'))).toBeVisible();
    await capture(page, 'inbox-blocked');
  }
);

defineScreenshots(
  'public market pages',
  async ({ capture, openPhone, createAccount }) => {
    const { profile } = await createAccount();
    const paths = {
      listing: `/l/${await findDemoListing()}`,
      'listing-gone': `/l/${randomUUID()}`,
      storefront: '/s/canal-side-koi',
      'storefront-empty': `/s/${profile.storefrontSlug}`,
      invitation: '/t',
    };
    const page = await openPhone({ path: API_URL + paths.listing });
    await page.getByRole('link').last().scrollIntoViewIfNeeded();
    await capture(page, 'page-listing-end');
    for (const [name, path] of Object.entries(paths)) {
      await page.goto(API_URL + path);
      await capture(page, `page-${name}`);
    }
  }
);
