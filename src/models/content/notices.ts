export const INDEPENDENCE_NOTICE =
  'Field Ticket is independent of all awarding bodies, schemes and regulators.';

export const FOLLOW_LABEL_NOTICE = 'Always follow the real label and the codes.';

export const FICTIONAL_PRODUCTS_NOTICE =
  'All product names, labels and authorisation numbers in the questions are fictional.';
