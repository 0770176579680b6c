export const workingState = {
  title: 'Činnost',
  states: {
    driving: 'Řízení',
    other_work: 'Jiná práce',
    availability: 'Pohotovost',
    rest: 'Odpočinek',
  },
  shortStates: {
    driving: 'Řízení',
    other_work: 'Práce',
    availability: 'Pohot.',
    rest: 'Odpoč.',
  },
  stateSince: {
    driving: 'Řízení od {{time}}',
    other_work: 'Jiná práce od {{time}}',
    availability: 'Pohotovost od {{time}}',
    rest: 'Odpočinek od {{time}}',
  },
  since: 'od {{time}}',
  totalToday: '{{duration}} dnes',
  breakIn: 'Přestávka za {{duration}}',
  breakDue: 'Čas na přestávku',
  manual: 'Ručně',
  showMore: 'Zobrazit další',
  tachographMismatch:
    'Tachograf naposledy ukázal: {{state}}. To se počítá, dokud znovu nenastavíte činnost.',
  none: {
    title: 'Činnost nenastavena',
    text: 'Vyberte, co právě děláte.',
  },
  earlier: {
    title: 'Dnes dříve',
    emptyTitle: 'Zatím nic',
    emptyText: 'Tady se objeví každá ukončená činnost.',
  },
  chart: {
    summary:
      'Graf dne. Řízení {{driving}}, jiná práce {{work}}, pohotovost {{availability}}, odpočinek {{rest}}.',
    showDetail: 'Zobrazit detail činnosti',
  },
  record: {
    title: 'Ruční záznam',
    add: 'Přidat ruční záznam',
    start: 'Začátek',
    end: 'Konec',
    duration: 'Trvá {{duration}}',
    note: 'Poznámka',
    notePlaceholder: 'Nepovinné',
    replaces: 'Tento záznam nahradí',
    sentSheet:
      'Stazka za tento den už je odeslaná. Po uložení ji odešlete znovu.',
    acceptedSheet:
      'Dispečink tento den schválil. Součty zůstanou a dispečink vaši změnu uvidí.',
    save: 'Uložit záznam',
    saved: 'Záznam uložen',
    errors: {
      reversed: 'Konec musí být po začátku.',
      future: 'Konec nesmí být v budoucnosti.',
      tooOld:
        'Záznamy lze přidat za posledních {{dayCount}} dní. Se staršími se obraťte na dispečink.',
    },
  },
};
