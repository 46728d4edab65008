import { Composer } from '@/components/groups/Composer'
import { Feed } from '@/components/groups/Feed'
import { GroupMenu } from '@/components/groups/GroupMenu'
import { MemberGate } from '@/components/groups/MemberGate'
import { Header } from '@/components/kit/Header'
import { Screen } from '@/components/kit/Screen'
import { groupTitle, membershipText } from '@/utils/groups/text'

const FeedScreen = () => (
  <MemberGate>
    {(group, profile) => (
      <Screen
        footer={
          <Composer
            groupId={group.id}
            profile={profile}
          />
        }
        header={
          <Header
            subtitle={membershipText(group)}
            title={groupTitle(group)}
            trailing={<GroupMenu group={group} />}
          />
        }
        scroll={false}
      >
        <Feed
          group={group}
          userId={profile.userId}
        />
      </Screen>
    )}
  </MemberGate>
)

export default FeedScreen
