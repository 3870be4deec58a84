import { formatPhone, formatTrn } from '../../utils/format';

/**
 * Returns the form's values, which are also a ProfileInput. Staff have only a name and an e-mail.
 * @param {import('../../services/schema').User} user
 */
export function getProfileValues({
  role,
  accountType,
  companyName,
  fullName,
  phone,
  parish,
  trn,
  email,
}) {
  const signInValues = { email, currentPassword: '' };
  if (role !== 'customer') return { fullName, ...signInValues };
  return {
    accountType,
    companyName,
    fullName,
    phone: formatPhone(phone),
    parish,
    trn: formatTrn(trn),
    ...signInValues,
  };
}
