import { openTab, pressButton } from '../../../e2e/preview';
import { defineScene } from '../scene';

defineScene('bookmarks and search', 'sampleProgress', async ({ page, t, capture }) => {
  await openTab(page, t('common.tabs.Bookmarks'));
  await capture('bookmarks');
  await page
    .getByRole('button', { name: t('bookmarks.removeLabel', { stem: '' }) })
    .first()
    .click();
  await capture('bookmarks-removed');
  await pressButton(page, t('bookmarks.search.label'));
  await page.getByRole('textbox').fill('sql');
  await page.getByRole('button', { name: t('common.undo') }).waitFor({ state: 'hidden' });
  await capture('search');
  await page.getByRole('checkbox', { name: t('bookmarks.answerStatus.missed') }).click();
  await pressButton(
    page,
    t('bookmarks.search.topicLabel', { topic: t('bookmarks.search.allTopics') }),
  );
  await capture('search-topics');
  await page.getByRole('radio', { name: 'SQL' }).click();
  await capture('search-filtered');
});

defineScene('bookmarks when empty', 'freshInstall', async ({ page, t, capture }) => {
  await openTab(page, t('common.tabs.Bookmarks'));
  await capture('bookmarks-empty');
  await pressButton(page, t('bookmarks.empty.action'));
  await page.getByRole('textbox').fill('quokka');
  await capture('search-no-results');
});
