// Every stored article is held in memory, newest first, so that screens never wait for the database.
import { create } from 'zustand';
import { loadArticles, saveMark } from '../storage/articles';
import { showError } from './messages';

const newestFirst = (a, b) => b.publishedAt - a.publishedAt;

export const useArticlesStore = create(() => ({ articles: [], byId: new Map() }));

export const useStoredArticles = () => useArticlesStore((state) => state.articles);
export const getStoredArticles = () => useArticlesStore.getState().articles;

function update(change) {
  const byId = new Map(useArticlesStore.getState().byId);
  change(byId);
  useArticlesStore.setState({ byId, articles: [...byId.values()].sort(newestFirst) });
}

export async function restoreArticles() {
  const articles = (await loadArticles()).sort(newestFirst);
  useArticlesStore.setState({ articles, byId: new Map(articles.map((article) => [article.id, article])) });
}

/** Takes in what jobs saved. A mark in memory may be newer than the database's, so it stays, and so does what `isKept`. */
export function applyChanges(changes, isKept) {
  if (changes.every(({ stored, removedIds }) => stored.length + removedIds.length === 0)) return;
  update((byId) => {
    for (const { stored, removedIds } of changes) {
      for (const article of stored) {
        const { read, favorite } = byId.get(article.id) ?? article;
        byId.set(article.id, { ...article, read, favorite });
      }
      for (const id of removedIds) if (byId.has(id) && !isKept(byId.get(id))) byId.delete(id);
    }
  });
}

/** Changes the articles in memory, adding any that are not there yet, such as a search result. */
export const holdArticles = (articles, changes) =>
  update((byId) =>
    articles.forEach((article) => byId.set(article.id, { ...(byId.get(article.id) ?? article), ...changes })),
  );

/** Shows at once, and is taken back if it can't be saved. */
async function setMark(articles, mark, value) {
  const changing = articles.filter((article) => article[mark] !== value);
  if (changing.length === 0) return;
  holdArticles(changing, { [mark]: value });
  try {
    await saveMark(changing, mark, value);
  } catch (error) {
    holdArticles(changing, { [mark]: !value });
    showError(error);
  }
}

export const markRead = (articles) => setMark(articles, 'read', true);
export const toggleFavorite = (article) => setMark([article], 'favorite', !article.favorite);
