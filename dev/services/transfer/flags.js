export const FLAGS = [
  {name: 'backend', label: 'Backend', options: ['server', 'in-memory']},
  {
    name: 'backendFault',
    label: 'Requests to the backend',
    options: ['succeed', 'timeout', 'network-error', 'refusal', 'lost-reply'],
  },
  {
    name: 'syncState',
    label: 'Sync result of the in-memory backend',
    options: ['synced', 'conflict', 'error', 'by-title'],
  },
];
