export const crew = {
  title: 'Osádka',
  driver: 'Řidič',
  coDriver: 'Druhý řidič',
  active: 'Aktivní',
  expired:
    'Odhlášený řidič: {{expiredName}}. Vše se teď zapisuje na jméno {{activeName}}.',
  add: {
    title: 'Přidat řidiče',
    detail: 'Nutné pro střídání řidičů',
    intro:
      'Druhý řidič se tu jednou přihlásí. Pak se můžete kdykoli vystřídat, i bez signálu.',
    done: '{{name}} jede jako druhý řidič',
  },
  change: {
    title: 'Střídání řidičů',
    text: 'Řízení přebírá {{incomingName}}. Co teď dělá {{outgoingName}}?',
    states: {
      rest: 'Má volno',
      availability: 'Na sedadle spolujezdce',
    },
    confirm: 'Vystřídat',
    done: 'Teď řídí {{name}}',
  },
  remove: {
    action: 'Odhlásit druhého řidiče',
    title: '{{name}} – odhlásit?',
    text: 'Vaše přihlášení zůstává a platí pro vás pravidla pro jednoho řidiče.',
    openState: 'Činnost druhého řidiče běží dál: {{state}}.',
    setRest: 'Nastavit odpočinek',
    unsent_one:
      '{{count, number}} jeho položka ještě není odeslaná. Odešle se, až se tu znovu přihlásí.',
    unsent_few:
      '{{count, number}} jeho položky ještě nejsou odeslané. Odešlou se, až se tu znovu přihlásí.',
    unsent_many:
      '{{count, number}} jeho položky ještě není odesláno. Odešlou se, až se tu znovu přihlásí.',
    unsent_other:
      '{{count, number}} jeho položek ještě není odeslaných. Odešlou se, až se tu znovu přihlásí.',
  },
};
