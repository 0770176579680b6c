export const auth = {
  intro: 'Zaloguj się danymi od dyspozytora.',
  companyCode: 'Kod firmy',
  username: 'Login',
  password: 'Hasło',
  showPassword: 'Pokaż hasło',
  hidePassword: 'Ukryj hasło',
  autoLogin: 'Loguj automatycznie',
  signIn: 'Zaloguj się',
  expired: 'Wylogowano Cię. Niewysłane dane czekają na ponowne zalogowanie.',
  failures: {
    credentials: 'Błędny kod firmy, login lub hasło.',
    tooManyAttempts: 'Za dużo prób. Odczekaj 5 minut i spróbuj ponownie.',
    alreadySignedIn: 'Ten kierowca jest już zalogowany na tym urządzeniu.',
    notInCrew:
      'Ten kierowca nie jest przypisany do Twojego pojazdu. Poproś dyspozytora, by go dodał.',
    server: 'Logowanie jest teraz niemożliwe. Spróbuj za chwilę.',
  },
  signOut: {
    action: 'Wyloguj się',
    confirm: 'Tak, wyloguj',
    title: 'Wylogować się?',
    text: 'Do ponownego zalogowania potrzebujesz internetu i hasła.',
    openState: 'Twoja aktywność nadal trwa: {{state}}.',
    unsent_one:
      'Nie wysłano jeszcze {{count, number}} wpisu. Zostaje na urządzeniu i wyśle się, gdy znów się tu zalogujesz.',
    unsent_few:
      'Nie wysłano jeszcze {{count, number}} wpisów. Zostają na urządzeniu i wyślą się, gdy znów się tu zalogujesz.',
    unsent_many:
      'Nie wysłano jeszcze {{count, number}} wpisów. Zostają na urządzeniu i wyślą się, gdy znów się tu zalogujesz.',
    unsent_other:
      'Nie wysłano jeszcze {{count, number}} wpisu. Zostają na urządzeniu i wyślą się, gdy znów się tu zalogujesz.',
  },
};
