import { newCompany } from '../support/fleet';
import { formCase } from './harness';

formCase('Company settings', 'CompanyScreen', async ({ server }) => {
  const { admin } = await newCompany(server);
  return {
    who: admin,
    path: '/company',
    fill: { 'Company name': 'Acne' },
    says: 'Settings saved',
    stored: () => admin.api('/company'),
    saved: { name: 'Acne' },
    edit: { fill: { 'Company name': 'Acme' }, stored: { name: 'Acme' } },
    meanwhile: {
      change: () => admin.api('/company', { emergencyNumber: '999' }, 'PATCH'),
      shows: 'Changed meanwhile: Emergency number',
      stored: { name: 'Acne', emergencyNumber: '999' },
    },
  };
});
