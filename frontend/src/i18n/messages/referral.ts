export const en = {
  title: 'Refer friends',
  headline: 'Earn for every friend who rides',
  explanation:
    'Your friend enters your code when they sign up. Once their first ride is paid you get ride credit, and there is no limit to what you can earn.',
  reward: 'A first ride in {{city}} earns you {{amount}}.',
  yourCode: 'Your code',
  copy: 'Copy code',
  share: 'Share code',
  invitation:
    'Ride with me on {{app}}: you see the price before you book. Sign up with my code {{code}}. {{url}}',
  friends_one: '{{count}} friend',
  friends_other: '{{count}} friends',
  friendsWhoRode: 'Friends who rode',
  rewardsEarned: 'Rewards earned',
  rewardsInAll: 'Rewards in all',
  onItsWay: '{{amount}} of it is on its way',
  onItsWayHint: "It becomes credit once your friend's ride is paid.",
  enterCode: "Enter a friend's code",
  friendsCode: "Friend's code",
  codeMissing: 'Enter the code that your friend sent you.',
  codeSaved: 'Referral code saved',
};

export const fr: typeof en = {
  title: 'Parrainage',
  headline: 'Une récompense pour chaque ami parrainé',
  explanation:
    'Votre ami saisit votre code à l’inscription. Une fois sa première course payée, vous recevez un avoir, sans aucun plafond.',
  reward: 'Une première course à {{city}} vous rapporte {{amount}}.',
  yourCode: 'Votre code',
  copy: 'Copier le code',
  share: 'Partager le code',
  invitation:
    'Rejoins-moi sur {{app}}\u00a0: tu connais le prix avant de commander. Inscris-toi avec mon code {{code}}. {{url}}',
  friends_one: '{{count}} ami',
  friends_other: '{{count}} amis',
  friendsWhoRode: 'Avec une course terminée',
  rewardsEarned: 'Récompenses gagnées',
  rewardsInAll: 'Total des récompenses',
  onItsWay: 'Dont {{amount}} à venir',
  onItsWayHint: 'Cette somme devient un avoir dès que la course de votre ami est payée.',
  enterCode: 'Saisir le code d’un ami',
  friendsCode: 'Code de votre ami',
  codeMissing: 'Saisissez le code que votre ami vous a envoyé.',
  codeSaved: 'Code de parrainage enregistré',
};
