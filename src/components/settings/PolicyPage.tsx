import { AppText } from '../common/AppText';
import { MenuGroup } from '../common/MenuRow';
import { Screen } from '../common/Screen';
import { ContactRow } from './ContactRow';
import type { PolicyText } from './policyTexts';
import { TopicList } from './TopicList';

export function PolicyPage({ title, introduction, topics }: PolicyText) {
  return (
    <Screen title={title}>
      <AppText>{introduction}</AppText>
      <TopicList topics={topics} />
      <MenuGroup>
        <ContactRow />
      </MenuGroup>
    </Screen>
  );
}
