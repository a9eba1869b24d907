import { splitDurations, type CoachReply, type Dog } from '@doorstep/core';
import { Fragment, memo, type ReactElement } from 'react';
import { CompactChart } from '../../components/Progress/CompactChart';
import { Text } from '../../components/ui';
import { AttachmentLinks } from './AttachmentLinks';
import { Bubble } from './Bubble';

interface Props {
  dog: Dog;
  reply: CoachReply;
}

function Paragraph({ text }: { text: string }): ReactElement {
  return (
    <Text selectable>
      {splitDurations(text).map((segment, index) =>
        segment.isDuration ? (
          <Text key={index} variant="bodyBold">
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

function ReplyContent({ dog, reply }: Props): ReactElement {
  const chart = reply.attachments.find(
    attachment => attachment.kind === 'chart',
  );
  return (
    <Bubble author="coach" testID="coach-reply">
      {reply.text.split(/\n{2,}/).map((paragraph, index) => (
        <Fragment key={index}>
          <Paragraph text={paragraph} />
          {index === 0 && chart && <CompactChart points={chart.points} />}
        </Fragment>
      ))}
      <AttachmentLinks dog={dog} attachments={reply.attachments} />
    </Bubble>
  );
}

/** Memoized, because each new turn re-renders the list and charts are costly to draw. */
export const ReplyBubble = memo(ReplyContent);
