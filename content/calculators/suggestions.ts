/** Listed while the search field is empty. Each is used across many specialties. */
export const SUGGESTED_IDS = ['ckd-epi-creatinine', 'cha2ds2-vasc', 'wells-pe', 'gcs', 'news2', 'blood-gas']
