import {createCoachClient} from '../src/services/coach/coachClient.js';

export const BASE_URL = 'https://coach.example.com';
export const proof = {store: 'apple', token: 'signed-transaction'};
export const session = {
  id: '6f1c2a34-9a53-4c1e-8d0b-2f6f5e0c7a11',
  caseId: 'finance-a1-1.coach',
  retryCount: 1,
  turns: [
    {role: 'ai', text: 'Is the budget okay?', at: '2027-03-01T09:00:00.000Z'},
    {role: 'user', text: 'No.', at: '2027-03-01T09:00:05.000Z'},
  ],
};
export const client = createCoachClient({baseUrl: BASE_URL});

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = jest.fn();
});

export function mockResponse(body, status = 200) {
  fetch.mockResolvedValue({
    status,
    ok: status < 300,
    json: async () => (typeof body === 'string' ? JSON.parse(body) : body),
  });
}
