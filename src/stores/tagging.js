// Which articles carry which tags.
import { useMemo } from 'react';
import { create } from 'zustand';
import { loadArticleTags, saveArticleTag } from '../storage/articles';
import { holdArticles, useStoredArticles } from './articles';
import { getRecords, requireWritable, useRecords } from './records';

const NO_TAGS = [];

/** Article id -> tag ids. Ids of deleted tags may linger until the next launch, so read it through the tag list. */
const useTaggingStore = create(() => ({}));

const pickTags = (tags, tagIds) => (tagIds ? tags.filter(({ id }) => tagIds.includes(id)) : NO_TAGS);

export const tagsOf = (article) => pickTags(getRecords('tags'), useTaggingStore.getState()[article.id]);

export function useTagsOf(article) {
  const tagIds = useTaggingStore((state) => state[article.id]);
  return pickTags(useRecords('tags'), tagIds);
}

export function useTaggedArticles(tagId) {
  const articles = useStoredArticles();
  const tagging = useTaggingStore();
  return useMemo(() => articles.filter(({ id }) => tagging[id]?.includes(tagId)), [articles, tagging, tagId]);
}

export async function restoreTagging() {
  const tagging = {};
  for (const { articleId, tagId } of await loadArticleTags()) (tagging[articleId] ??= []).push(tagId);
  useTaggingStore.setState(tagging, true);
}

export async function setTagged(article, tagId, tagged) {
  requireWritable('tags');
  await saveArticleTag(article, tagId, tagged);
  holdArticles([article]);
  const others = (useTaggingStore.getState()[article.id] ?? NO_TAGS).filter((id) => id !== tagId);
  useTaggingStore.setState({ [article.id]: tagged ? [...others, tagId] : others });
}
