import fc from 'fast-check';
import {getLesson} from '../../../src/course/index.js';
import {DAILY_GOAL_MINUTES} from '../../../src/domain/minutes.js';
import {analyzeVerbTense} from '../../../src/domain/verb-tense/index.js';
import {createMinuteCounter} from '../../../src/store/createMinuteCounter.js';
import {fluencySessionSchema} from '../../../src/store/records/schemas/fluencyRecord.js';
import {SCORED_RESULT} from '../../fakes/FakeCoachClient.js';
import {lessonIds, texts} from './arbitraries.js';
import {defineCommand} from './defineCommand.js';

const isOnline = device =>
  device.billing.simulationStore.getState().isStoreReachable;

function getActivityKey() {
  const currentTime = new Date();
  const offsetMs = currentTime.getTimezoneOffset() * 60 * 1000;
  return `activity:${new Date(currentTime - offsetMs).toISOString().split('T')[0]}`;
}

function addActiveSeconds(facts, secondCount) {
  const key = getActivityKey();
  const seconds = (facts[key]?.seconds ?? 0) + secondCount;
  const goalMet = facts[key]?.goalMet || seconds >= facts.dailyGoalMin * 60;
  facts[key] = {seconds, goalMet};
}

export const sessionCommands = [
  defineCommand(
    'study',
    {lessonId: lessonIds, secondCount: fc.nat(400)},
    ({facts}, device, {lessonId, secondCount}) => {
      const counter = createMinuteCounter(device.store, lessonId);
      counter.start();
      for (let index = 0; index < secondCount; index += 1) {
        addActiveSeconds(facts, 1);
        jest.advanceTimersByTime(1000);
        counter.reportInput();
      }
      counter.stop();
    },
  ),

  defineCommand(
    'setDailyGoal',
    {minutes: fc.constantFrom(...DAILY_GOAL_MINUTES)},
    ({facts}, device, {minutes}) => {
      device.getState().setDailyGoal(minutes);
      facts.dailyGoalMin = minutes;
      if (facts[getActivityKey()]) {
        addActiveSeconds(facts, 0);
      }
    },
  ),

  defineCommand(
    'addFluencySession',
    {
      tense: fc.constantFrom(...fluencySessionSchema.shape.tense.options),
      transcript: texts,
    },
    ({facts}, device, {tense, transcript}) => {
      const {verbs} = analyzeVerbTense(transcript, tense);
      device
        .getState()
        .addFluencySession({tense, prompt: 'Your day', transcript, verbs});
      facts[`fluency:${new Date().toISOString()}`] = transcript;
    },
  ),

  defineCommand(
    'sendCoachTurn',
    {
      lessonId: lessonIds,
      text: texts.filter(text => text.trim() !== ''),
      score: fc.option(fc.nat(100), {freq: 2}),
    },
    ({facts}, device, {lessonId, text, score}) => {
      const caseId = getLesson(lessonId).coachCaseId;
      const fact = facts[`coach:${caseId}`] ?? {texts: [], score: null};
      if (fact.score !== null) {
        return;
      }
      const state = device.getState();
      state.startCoachSession(caseId);
      state.addCoachTurn(caseId, 'ai', 'Tell me more.');
      state.setCoachDraft(caseId, text);
      state.submitCoachDraft(caseId);
      if (!isOnline(device)) {
        state.failCoachSession(caseId);
      } else if (score !== null) {
        state.endCoachSession(caseId);
        state.finishCoachSession(caseId, {...SCORED_RESULT, score});
      }
      facts[`coach:${caseId}`] = {
        texts: [...fact.texts, text.trim()],
        score: isOnline(device) ? score : null,
      };
    },
  ),

  defineCommand(
    'checkEntitlement',
    {tier: fc.constantFrom('free', 'pro', 'proAI')},
    async ({facts}, device, {tier}) => {
      await device.billing.setSubscription(
        tier === 'free' ? null : {tier, period: 'year'},
      );
      await Promise.allSettled([
        device.getState().checkEntitlement(device.billing),
      ]);
      if (isOnline(device)) {
        facts.tier = tier;
      }
    },
  ),
];
