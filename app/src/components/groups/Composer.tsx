import type { UserProfile } from '@halfpast/contract/accounts'
import { tagSchema } from '@halfpast/contract/groups'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { Button } from '@/components/kit/Button'
import { Chip } from '@/components/kit/Chip'
import { Input } from '@/components/kit/Input'
import { useComposer } from '@/hooks/groups/useComposer'
import { rulesSheet } from '@/navigation/groups'

const COUNT_SHOWN_FROM = 40

export const Composer = ({ groupId, profile }: { groupId: string; profile: UserProfile }) => {
  const { t } = useTranslation('groups')
  const draft = useComposer(groupId, profile)

  return (
    <>
      <ScrollView
        aria-label={t('composer.tag')}
        className="-mx-4"
        contentContainerClassName="gap-1.5 px-4"
        horizontal
        keyboardShouldPersistTaps="always"
        role="group"
        showsHorizontalScrollIndicator={false}
      >
        {tagSchema.options.map((tag) => (
          <Chip
            key={tag}
            checked={draft.tag === tag}
            label={t(`tags.${tag}`)}
            onPress={() => draft.setTag(draft.tag === tag ? null : tag)}
          />
        ))}
      </ScrollView>
      <View className="flex-row items-start gap-2">
        <Input
          className="flex-1"
          error={draft.problem}
          hint={
            draft.left <= COUNT_SHOWN_FROM ? t('composer.left', { count: draft.left }) : undefined
          }
          label={t('composer.label')}
          labelHidden
          multiline
          onChangeText={draft.setText}
          placeholder={t('composer.placeholder')}
          style={{ maxHeight: 132 }}
          value={draft.text}
        />
        <Button
          busy={draft.sending}
          disabled={!draft.canSend}
          label={t('composer.post')}
          onPress={
            profile.rulesAccepted ? draft.send : () => rulesSheet.open({ onAccepted: draft.send })
          }
        />
      </View>
    </>
  )
}
