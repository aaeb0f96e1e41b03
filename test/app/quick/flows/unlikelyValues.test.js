import { fireEvent } from '@testing-library/react-native';
import { MS_PER_MINUTE } from '../../../../functions/domain/dates';
import { expectText, fillInputs, getInput, pickDate, slideRpe, tapControls } from '../support/app';
import { dispatchEvent, fastForward } from '../support/device';
import { server } from '../support/fakeFirestore';
import { expectElement } from '../support/queries';
import { launchAthlete } from './support/athlete';
import { setClock, setUpFlowTests } from './support/setup';

setUpFlowTests();

beforeEach(() => {
  setClock('2026-03-05T16:44');
  return launchAthlete();
});

describe('300 minutes from 15:40, logged at 16:44,', () => {
  beforeEach(async () => {
    await tapControls('Log a session', /^Randori/, /^Start time/);
    await pickDate(new Date('2026-03-05T15:40'));
    await fillInputs({ 'Duration in minutes': '300' });
    await slideRpe(2);
    await tapControls('Save');
  });

  test('is corrected to 30 minutes by one button', async () => {
    await tapControls('30 min from 15:40');
    expectElement('group', 'Load 60: 30 min × RPE 2');
  });

  test('is not questioned again once kept', async () => {
    await tapControls('Keep as entered', 'Edit');
    await slideRpe(3);
    await tapControls('Save');
    expect(server.listDocuments('sessions')).toMatchObject([{ load: 900 }]);
  });
});

describe('after a live swim of 20 minutes', () => {
  beforeEach(async () => {
    await tapControls('Start', /^Cardio/, 'Swim');
    await fastForward(20 * MS_PER_MINUTE);
    await slideRpe(5);
  });

  test('a distance of 800 is offered as metres', async () => {
    await fillInputs({ 'Distance in km': '800' });
    await tapControls('Finish');
    expectElement('heading', 'Did you mean 800 m?');
    await tapControls('800 m');
    expect(server.listDocuments('sessions')).toMatchObject([{ distanceKm: 0.8 }]);
  });

  test('a distance past the limit is offered as metres', async () => {
    await fillInputs({ 'Distance in km': '1500' });
    await tapControls('Finish', 'Did you mean 1,500 m?', 'Finish');
    expectText('1,500 m');
  });

  test('90 minutes typed on the saved screen can move the start back', async () => {
    await tapControls('Finish');
    await fillInputs({ 'Duration in minutes': '90' });
    await dispatchEvent(() => fireEvent(getInput('Duration in minutes'), 'blur'));
    await tapControls(/^90 min from 15:3/);

    const sessions = server.listDocuments('sessions');
    expect(sessions).toMatchObject([{ load: 450 }]);
    expect(sessions[0].startedAt.toMillis()).toBeLessThan(Date.parse('2026-03-05T15:40Z'));
  });
});
