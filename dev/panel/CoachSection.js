import {useCallback, useEffect, useState} from 'react';
import {CYCLE_CALL_MINUTES, CYCLE_CHAT_COUNT} from '../../protocol/limits.js';
import AppText from '../../src/components/AppText.js';
import Chip from '../../src/components/Chip.js';
import {getDevCoachUrl} from '../getDevCoachUrl.js';
import PanelSection from './PanelSection.js';

const DELAY_LABELS = {0: 'No delay', 3000: 'Delay 3 s', 20000: 'Delay 20 s'};

const FAULT_LABELS = {
  isDropping: 'Drop connections',
  isRefusing: 'Refuse requests',
  isEvaluationFailing: 'Fail scoring',
};

const USAGE_PRESETS = {
  'Full allowance': {minutesUsed: 0, chatsUsed: 0},
  '1 minute left': {minutesUsed: CYCLE_CALL_MINUTES - 1},
  'Nothing left': {
    minutesUsed: CYCLE_CALL_MINUTES,
    chatsUsed: CYCLE_CHAT_COUNT,
  },
};

async function requestDevRoute(billing, resource, body) {
  const proof = await billing.getPurchaseProof();
  if (!proof) {
    throw new Error('No subscription; choose a Pro + AI plan first.');
  }
  const subscriberId = proof.token.split(':').at(-1);
  const url = `${getDevCoachUrl()}/dev/subscribers/${subscriberId}/${resource}`;
  const response = await fetch(
    url,
    body && {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) {
    throw new Error(`${url} returned status ${response.status}.`);
  }
  return response;
}

const CoachSection = ({services: {billing}}) => {
  const [simulation, setSimulation] = useState({});
  const [statusText, setStatusText] = useState(null);

  const updateSimulation = useCallback(
    async changes => {
      try {
        const response = await requestDevRoute(billing, 'simulation', changes);
        setSimulation(await response.json());
        setStatusText(null);
      } catch (error) {
        setStatusText(`Coach server: ${error.message}`);
      }
    },
    [billing],
  );

  useEffect(() => {
    updateSimulation();
  }, [updateSimulation]);

  const applyUsagePreset = label =>
    requestDevRoute(billing, 'usage', USAGE_PRESETS[label]).then(
      () => setStatusText(`Usage set: ${label}.`),
      error => setStatusText(`Coach server: ${error.message}`),
    );

  return (
    <>
      <PanelSection title="Coach server faults">
        {Object.entries(DELAY_LABELS).map(([delayMs, label]) => (
          <Chip
            key={delayMs}
            text={label}
            isSelected={simulation.delayMs === Number(delayMs)}
            onPress={() => updateSimulation({delayMs: Number(delayMs)})}
          />
        ))}
        {Object.entries(FAULT_LABELS).map(([key, label]) => (
          <Chip
            key={key}
            text={label}
            isSelected={simulation[key] === true}
            onPress={() => updateSimulation({[key]: !simulation[key]})}
          />
        ))}
      </PanelSection>
      <PanelSection title="Coach allowance">
        {Object.keys(USAGE_PRESETS).map(label => (
          <Chip
            key={label}
            text={label}
            onPress={() => applyUsagePreset(label)}
          />
        ))}
      </PanelSection>
      {statusText && <AppText variant="caption">{statusText}</AppText>}
    </>
  );
};

export default CoachSection;
