import type { FavouriteTarget } from '@favonio/domain';
import { expect, type Page } from '@playwright/test';
import type { i18n } from 'i18next';

import { createTemporaryMember } from '@tests/e2e/support/createTemporaryMember';
import { setConnection } from '@tests/e2e/support/setConnection';
import { signIn } from '@tests/e2e/support/signIn';

import { defineScreenshot } from './defineScreenshot';

const STATIONS_URL_PATTERN = '**/api/stations*';
const NOTE_TEXT = 'Ten minutes’ walk from the middle station. The first thermal is usually over the rock band.';

const FAVOURITES: FavouriteTarget[] = [
  { kind: 'site', targetId: 'schynige-platte' },
  { kind: 'site', targetId: 'marbachegg' },
  { kind: 'station', targetId: 'meteoswiss-BRZ' },
  { kind: 'station', targetId: 'slf-MAN1' },
  { kind: 'station', targetId: 'slf-ELS1' },
];

async function openFavourites(page: Page, translator: i18n, favourites = FAVOURITES): Promise<void> {
  await signIn(page, await createTemporaryMember({}, { favourites }), translator);
  await page.getByRole('tab', { name: translator.t('tabs.favourites') }).click();
}

async function waitForFavourites(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Marbachegg/ }).waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

async function signInWithNote(page: Page, translator: i18n): Promise<void> {
  await signIn(page, await createTemporaryMember({}, { noteTextsBySiteId: { niesen: NOTE_TEXT } }), translator);
}

defineScreenshot('favourites', async ({ page, translator }) => {
  await openFavourites(page, translator);
  await waitForFavourites(page);
});

defineScreenshot(
  'favourites-editing-offline',
  async ({ page, translator }) => {
    await openFavourites(page, translator, [...FAVOURITES, { kind: 'site', targetId: 'hoehematte' }]);
    await waitForFavourites(page);
    await setConnection(page, 'offline');
    await page.getByRole('button', { name: translator.t('actions.edit') }).click();
  },
  { height: 1100 },
);

defineScreenshot('favourites-loading', async ({ page, translator }) => {
  await page.route(STATIONS_URL_PATTERN, () => {});
  await openFavourites(page, translator);
  await page.getByRole('button', { name: /^Marbachegg/ }).waitFor();
});

defineScreenshot('favourites-error', async ({ page, translator }) => {
  await page.route(STATIONS_URL_PATTERN, (route) => route.fulfill({ status: 503, json: {} }));
  await openFavourites(page, translator);
  await page.getByText(translator.t('favourites:windFailed')).waitFor();
});

defineScreenshot('favourites-empty', async ({ page, translator }) => {
  await openFavourites(page, translator, []);
  await page.getByText(translator.t('favourites:empty.title')).waitFor();
});

defineScreenshot('favourites-guest', async ({ page, translator }) => {
  await page.goto('/favourites');
  await page.getByText(translator.t('favourites:guest.title')).waitFor();
});

defineScreenshot('site-note', async ({ page, translator }) => {
  await signInWithNote(page, translator);
  await page.goto('/sites/niesen');
  await page.getByText(NOTE_TEXT).waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.getByText(NOTE_TEXT).scrollIntoViewIfNeeded();
});

defineScreenshot('site-note-editor', async ({ page, translator }) => {
  await signInWithNote(page, translator);
  await page.goto('/sites/niesen/note');
  await page.getByRole('button', { name: translator.t('favourites:note.delete') }).waitFor();
});
