export const LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'];
export const LESSONS_PER_LEVEL = 5;

export const FIELDS = [
  {id: 'design', name: 'Design', tagline: 'Briefs, feedback'},
  {id: 'technology', name: 'Technology', tagline: 'Bugs, releases'},
  {
    id: 'project-management',
    name: 'Project Management',
    tagline: 'Plans, deadlines',
  },
  {id: 'finance', name: 'Finance', tagline: 'Budgets, invoices'},
  {
    id: 'entrepreneurship',
    name: 'Entrepreneurship',
    tagline: 'Pitches, investors',
  },
  {id: 'global-office', name: 'Global Office', tagline: 'Meetings, email'},
].map((field, order) => ({...field, order}));
