export const FIELD_APPEARANCES = {
  design: {icon: 'pen-tool', color: 'coral'},
  technology: {icon: 'cpu', color: 'cyan'},
  'project-management': {icon: 'square-kanban', color: 'violet'},
  finance: {icon: 'chart-line', color: 'mint'},
  entrepreneurship: {icon: 'rocket', color: 'accent'},
  'global-office': {icon: 'globe', color: 'orange'},
};

// Above this scale, "Entrepreneurship" does not fit in a row of a 320 pt screen.
export const MAX_FIELD_NAME_FONT_SCALE = 1.8;
