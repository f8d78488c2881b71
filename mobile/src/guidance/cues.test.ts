import { startGuidance } from '../../test/guidance/guidanceDriver';

const DEPART_CUE = { text: 'Head out on Mill Lane.', haptic: null };

describe('cues', () => {
  it('announce each instruction and arrival of a walk once, in order', () => {
    const guidance = startGuidance();
    guidance.walk('0,0 300,0 300,300 0,300 0,0');
    expect(guidance.cues).toEqual([
      DEPART_CUE,
      { text: 'In 30 metres, turn left onto Street 1.', haptic: 'turn' },
      { text: 'You have reached your destination.', haptic: 'arrival' },
      DEPART_CUE,
      { text: 'In 30 metres, turn left onto Street 1.', haptic: 'turn' },
      { text: 'You are home. Your walk is complete.', haptic: 'arrival' },
    ]);
  });

  it('give feet when miles are selected', () => {
    const guidance = startGuidance({}, 'mi');
    guidance.walk('0,0 290,0');
    expect(guidance.cues[1].text).toBe('In 90 feet, turn left onto Street 1.');
  });

  it('come earlier when the position is less accurate', () => {
    const guidance = startGuidance();
    guidance.walk('0,0 260,0', 20);
    expect(guidance.cues[1].text).toBe('In 50 metres, turn left onto Street 1.');
  });

  it('join turns that follow closely', () => {
    const guidance = startGuidance({ outbound: '0,0 100,0 100,15 300,15' });
    guidance.walk('0,0 100,0 100,15 200,15');
    expect(guidance.cues.slice(1).map(cue => cue.text)).toEqual([
      'In 30 metres, turn left onto Street 1, then turn right onto Street 2.',
    ]);
  });

  it('tell the walker to turn round when the return leg begins behind them', () => {
    const guidance = startGuidance({ outbound: '0,0 300,0', inbound: '300,0 100,0 100,100 0,0' });
    guidance.walk('0,0 277,0');
    guidance.stand([277, 0], 11);
    expect(guidance.cues.at(-1)).toEqual(DEPART_CUE);
  });

  it('do not repeat when the walker approaches a turn again', () => {
    const guidance = startGuidance();
    guidance.walk('0,0 300,0 300,50 300,0 200,0 300,0');
    expect(guidance.cues.filter(cue => cue.haptic === 'turn')).toHaveLength(1);
  });

  it('leave out a turn that was passed with the screen locked', () => {
    const guidance = startGuidance();
    guidance.walk('0,0 200,0');
    guidance.lockScreen(100);
    guidance.walk('300,20 300,100');
    expect(guidance.cues).toEqual([DEPART_CUE]);
  });

  it('announce a turn that a wrong position had leapt over, once the walker nears it', () => {
    const guidance = startGuidance({ outbound: '0,0 300,0 300,200 600,200' });
    guidance.walk('0,0 200,0');
    guidance.stand([300, 190], 5);
    guidance.walk('200,0 290,0');
    expect(guidance.cues.at(-1)?.text).toBe('In 30 metres, turn left onto Street 1.');
  });

  it('report one deviation once, however long it lasts', () => {
    const guidance = startGuidance();
    guidance.dispatch({ type: 'connectivity', isOnline: false });
    guidance.walk('0,0 100,0 100,-300');
    expect(guidance.cues.slice(1)).toEqual([{ text: 'You are off route.', haptic: 'off-route' }]);
  });

  it('report the goal once', () => {
    const guidance = startGuidance();
    [9999, 10000, 10200].forEach(todaySteps => guidance.readSteps(todaySteps));
    expect(guidance.cues.map(cue => cue.haptic)).toEqual(['goal-reached']);
  });

  it('do not welcome home a walker who ends the walk elsewhere', () => {
    const guidance = startGuidance({ startSteps: 10000 });
    guidance.dispatch({ type: 'end' });
    expect(guidance.cues).toEqual([]);
  });
});
