import {
  formatDuration,
  GUIDES,
  type CoachAttachment,
  type Dog,
  type GuideId,
} from '@doorstep/core';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GuideSheet } from '../../components/Coach/GuideSheet';
import {
  Pill,
  Row,
  Touchable,
  useSheet,
  type IconComponent,
} from '../../components/ui';
import { formatDate } from '../../format/dates';
import { useSessions } from '../../hooks/useRecords';
import { sizes, spacing } from '../../theme';

interface LinkProps {
  icon: IconComponent;
  label: string;
  accessibilityHint: string;
  onPress(): void;
}

interface Props {
  dog: Dog;
  attachments: readonly CoachAttachment[];
}

function PillLink({ icon, label, ...touchableProps }: LinkProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={label}
      style={styles.link}
      {...touchableProps}
    >
      <Pill icon={icon} label={label} />
    </Touchable>
  );
}

function GuideLink({
  guideId,
  dogName,
}: {
  guideId: GuideId;
  dogName: string;
}): ReactElement {
  const sheet = useSheet();
  return (
    <>
      <PillLink
        icon={BookOpen}
        label={GUIDES[guideId](dogName).title}
        accessibilityHint="Opens the guide"
        onPress={sheet.open}
      />
      <GuideSheet controller={sheet} guideId={guideId} dogName={dogName} />
    </>
  );
}

/** The attachments that open something. A deleted session has no link. */
export function AttachmentLinks({
  dog,
  attachments,
}: Props): ReactElement | null {
  const navigation = useNavigation();
  const sessions = useSessions(dog.id);

  function renderLink(
    attachment: CoachAttachment,
    index: number,
  ): ReactElement | null {
    switch (attachment.kind) {
      case 'chart':
        return null;
      case 'guide':
        return (
          <GuideLink
            key={index}
            guideId={attachment.guideId}
            dogName={dog.name}
          />
        );
      case 'session': {
        const { sessionId, date } = attachment;
        return sessions.some(({ id }) => id === sessionId) ? (
          <PillLink
            key={index}
            icon={CalendarDays}
            label={formatDate(date, 'medium')}
            accessibilityHint="Opens the session"
            onPress={() => navigation.navigate('SessionDetail', { sessionId })}
          />
        ) : null;
      }
      case 'easierTarget':
        return (
          <PillLink
            key={index}
            icon={Timer}
            label={`Easier target: ${formatDuration(attachment.targetSec)}`}
            accessibilityHint="Opens Today"
            onPress={() => navigation.navigate('Home', { screen: 'Today' })}
          />
        );
    }
  }

  const links = attachments.map(renderLink).filter(link => link !== null);
  return links.length > 0 ? (
    <Row isWrapping style={styles.links}>
      {links}
    </Row>
  ) : null;
}

const styles = StyleSheet.create({
  // Each link's touch target already adds vertical space around its pill.
  links: { rowGap: 0, marginVertical: -spacing.xs },
  link: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
});
