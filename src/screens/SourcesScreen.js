import AddRow from '../components/AddRow';
import Group from '../components/base/Group';
import Page from '../components/base/Page';
import Screen from '../components/base/Screen';
import OfflineBanner from '../components/OfflineBanner';
import SourceRow from '../components/SourceRow';
import useGate from '../components/useGate';
import { useFeature } from '../stores/entitlement';
import { useT } from '../stores/settings';
import { useSources } from '../stores/sources';

export default function SourcesScreen() {
  const t = useT();
  const gate = useGate();
  const sources = useSources();
  const hasCustomFeeds = useFeature('customFeeds');
  const custom = sources.filter(({ kind }) => kind === 'custom');
  const builtinGroups = (t.language === 'zh' ? ['zh', 'en'] : ['en', 'zh'])
    .map((language) => ({ language, members: sources.filter((source) => source.language === language) }))
    .filter(({ members }) => members.length > 0);
  const subtitle = t('sources.onCount', {
    count: sources.filter(({ enabled }) => enabled).length,
    total: sources.length,
  });
  return (
    <Screen isTab title={t('tabs.Sources')} subtitle={subtitle}>
      <OfflineBanner />
      <Page>
        <Group heading={t('sources.custom')}>
          {custom.map((source) => (
            <SourceRow
              key={source.id}
              source={source}
              paused={!hasCustomFeeds}
              onPress={() => gate.open('customFeeds', 'FeedForm', { id: source.id })}
            />
          ))}
          <AddRow
            title={t('feeds.add')}
            detail={hasCustomFeeds ? undefined : t('tier.needs.plus')}
            onPress={() => gate.open('customFeeds', 'FeedForm')}
          />
        </Group>
        {builtinGroups.map(({ language, members }) => (
          <Group key={language} heading={t(`sources.builtin.${language}`)}>
            {members.map((source) => (
              <SourceRow key={source.id} source={source} />
            ))}
          </Group>
        ))}
      </Page>
    </Screen>
  );
}
