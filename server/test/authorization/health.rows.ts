export default {
  getHealth: { allowed: 'anyone' },
};
