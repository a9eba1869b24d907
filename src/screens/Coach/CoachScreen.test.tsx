import { buildDog, buildHistory, buildSession } from '@doorstep/core/testing';
import { buildChartPoints, MS_PER_DAY } from '@doorstep/core';
import { screen } from '@testing-library/react-native';
import { advanceTimers, pressControl } from '../../testing/renderApp';
import { fonts } from '../../theme';
import {
  askCoach,
  renderCoach,
  setNextReply,
  switchDog,
  TWO_DOGS,
  typeQuestion,
  restartOnCoach,
} from './testing/renderCoach';

async function renderReply(replyOverrides, options) {
  const context = await renderCoach(options);
  setNextReply(context.coach, replyOverrides);
  await askCoach('How are we doing?');
  return context;
}

describe('before the first question', () => {
  const sessions = buildHistory(['calm', 'calm'], '2026-03-30');

  it('shows the weekly summary', async () => {
    await renderCoach({ sessions });
    expect(
      screen.getByText('Maple was calm in 2 of 2 sessions this week.'),
    ).toBeOnTheScreen();
  });

  it('shows the disclaimer', async () => {
    await renderCoach();
    expect(screen.getByText(/not a substitute for your vet/)).toBeOnTheScreen();
  });

  it('sends a tapped opening question', async () => {
    await renderCoach({ sessions });
    await pressControl('How is Maple doing overall?');
    expect(
      screen.getByText('Reply to: How is Maple doing overall?'),
    ).toBeOnTheScreen();
  });
});

describe('composer', () => {
  it('is empty after sending', async () => {
    await renderCoach();
    await askCoach('Hello');
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
  });

  it('does not send whitespace', async () => {
    const { coach } = await renderCoach();
    await askCoach(' \n ');
    expect(coach.requestReply).not.toHaveBeenCalled();
  });

  it('sends 2,000 characters', async () => {
    const { coach } = await renderCoach();
    await askCoach('a'.repeat(2000));
    expect(coach.requestReply.mock.lastCall[0].message).toHaveLength(2000);
  });

  it('refuses 2,001 characters and keeps the text', async () => {
    const text = 'a'.repeat(2001);
    await renderCoach();
    await askCoach(text);
    expect(screen.getByText(/1 character too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue(text);
  });

  it('keeps one draft per dog', async () => {
    const { store } = await renderCoach({ dogs: TWO_DOGS });
    typeQuestion('About Maple');
    await switchDog(store, 'dog-2');
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
    await switchDog(store, 'dog-1');
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue(
      'About Maple',
    );
  });

  it('keeps the draft across a restart', async () => {
    const { services } = await renderCoach();
    typeQuestion('Half a thought');
    await restartOnCoach(services);
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue(
      'Half a thought',
    );
  });
});

describe('reply', () => {
  const session = buildSession();
  const sessionAttachment = {
    kind: 'session',
    sessionId: session.id,
    date: session.date,
  };

  it('shows durations in bold', async () => {
    await renderReply({
      text: 'Maple was calm for 3\u00A0min\u00A021\u00A0s today.',
    });
    expect(screen.getByText('3 min 21 s')).toHaveStyle({
      fontFamily: fonts.bodyBold,
    });
  });

  it('sends a tapped follow-up', async () => {
    await renderReply({ followUps: ['What comes next?'] });
    await pressControl('What comes next?');
    expect(screen.getByText('Reply to: What comes next?')).toBeOnTheScreen();
  });

  it('replaces its follow-ups with the opening questions on the next day', async () => {
    const { services } = await renderReply({ followUps: ['What comes next?'] });
    services.clock.advanceBy(MS_PER_DAY);
    await advanceTimers();
    expect(screen.queryByLabelText('What comes next?')).toBeNull();
    expect(
      screen.getByLabelText('How does this training work?'),
    ).toBeOnTheScreen();
  });

  it('shows a chart attachment', async () => {
    const points = buildChartPoints(buildDog(), buildHistory(['calm', 'mild']));
    await renderReply({ attachments: [{ kind: 'chart', points }] });
    expect(screen.getByRole('img')).toBeOnTheScreen();
  });

  it('opens a guide attachment', async () => {
    await renderReply({
      attachments: [{ kind: 'guide', guideId: 'setbacks' }],
    });
    await pressControl('Why setbacks happen');
    expect(
      screen.getByText(/doesn’t erase what Maple has learned/),
    ).toBeOnTheScreen();
  });

  it('opens a session attachment', async () => {
    await renderReply(
      { attachments: [sessionAttachment] },
      { sessions: [session] },
    );
    await pressControl('Mon, Mar 2');
    expect(screen.getByLabelText('Delete session')).toBeOnTheScreen();
  });

  it('has no link to a deleted session', async () => {
    await renderReply(
      { attachments: [sessionAttachment] },
      { sessions: [{ ...session, deletedAt: session.startedAt }] },
    );
    expect(screen.queryByLabelText('Mon, Mar 2')).toBeNull();
  });

  it('opens Today from an easier target', async () => {
    await renderReply({
      attachments: [{ kind: 'easierTarget', targetSec: 50, plannedSec: 60 }],
    });
    await pressControl('Easier target: 50 s');
    expect(screen.getByTestId('planned-target')).toBeOnTheScreen();
  });

  it('shows the vet advice that the server adds', async () => {
    await renderReply({
      vetAdvice: { reason: 'Maple needs a checkup.', isEmergency: false },
    });
    expect(screen.getByText('Maple needs a checkup.')).toBeOnTheScreen();
  });
});
