import TopicList from './TopicList';

const RULE_ICONS = {
  respect: 'heart-outline',
  honesty: 'megaphone-outline',
  privacy: 'lock-closed-outline',
  nature: 'leaf-outline',
  moderation: 'flag-outline',
};

export default function CommunityRules() {
  return <TopicList keyPrefix="signIn.rules" iconsByTopic={RULE_ICONS} />;
}
