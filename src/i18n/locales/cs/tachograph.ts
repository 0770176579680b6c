export const tachograph = {
  title: 'Tachograf',
  advisory: 'Údaje jsou orientační. Závazný je vždy záznam tachografu.',
  crewRules: 'Platí pravidla pro provoz s více řidiči.',
  shortHistory:
    'Záznamy nepokrývají celý minulý týden, takže vám může zbývat méně času, než je uvedeno.',
  fraction: '{{part}} / {{total}}',
  sources: {
    tachograph: 'Tachograf, stav {{time}}',
    states: 'Z vašich činností',
    name: 'Zdroj: {{source}}',
  },
  empty: {
    title: 'Žádná data z tachografu',
    text: 'Než dorazí, počítají se časy z činností, které nastavíte.',
    action: 'Obnovit',
  },
  stale: {
    title: 'Data jsou stará {{age}}',
    counting: 'Váš čas se teď počítá jako „{{state}}“.',
    notCounting: 'Dokud nenastavíte činnost, nic se nepočítá.',
    action: 'Nastavit',
  },
  gap: {
    text: 'Od {{start}} do {{end}} chybí záznam. Počítá se jako odpočinek.',
    action: 'Doplnit',
  },
  rings: {
    break: 'Do přestávky',
    daily: 'Zbývá dnes',
    weekly: 'V týdnu',
    summary:
      'Zbývající doba řízení: {{untilBreak}} do přestávky, {{daily}} dnes, {{weekly}} tento týden',
    unknown: 'Zbývající doba řízení: zatím není známa',
  },
  chart: {
    today: 'Dnes, {{day}}',
    previousDay: 'Předchozí den',
    nextDay: 'Další den',
    previousActivity: 'Předchozí činnost',
    nextActivity: 'Další činnost',
    gap: 'Neznámé',
    emptyDay: 'V tento den není nic zaznamenáno.',
  },
  driving: {
    title: 'Doba řízení',
    daily: 'Od denního odpočinku',
    weekly: 'Tento týden',
    fortnight: 'Dva týdny',
    extensions: 'Zbývá prodloužení na 10 h',
  },
  rest: {
    title: 'Přestávky a odpočinek',
    permittedDriving: 'Přestávka nebo odpočinek za',
    nextBreak: 'Přestávka musí trvat',
    dailyDeadline: 'Denní odpočinek začněte do',
    shortDeadline: 'Nebo zkrácený (9 h) do',
    reductions: 'Zbývá zkrácených odpočinků',
    weeklyDeadline: 'Týdenní odpočinek začněte do',
    weeklyLength: 'Nejkratší týdenní odpočinek',
    compensation: 'Nahraďte {{duration}} odpočinku do',
  },
  work: {
    title: 'Pracovní doba',
    continuous: 'Od poslední přestávky',
    weekly: 'Odpracováno v týdnu',
    owedBreak: 'Zbývající přestávka ve směně',
  },
  warnings: {
    break: {
      title_one: 'Přestávka za minutu',
      title_few: 'Přestávka za {{count, number}} minuty',
      title_many: 'Přestávka za {{count, number}} minuty',
      title_other: 'Přestávka za {{count, number}} minut',
      text: 'Hledejte místo k zastavení.',
    },
    breakNow: {
      title: 'Je čas na přestávku',
      text: 'Máte za sebou čtyři a půl hodiny řízení.',
    },
    daily: {
      title: 'Denní doba řízení vyčerpána',
      text: 'Od denního odpočinku máte za sebou devět hodin řízení.',
    },
    weekly: {
      title: 'Týdenní doba řízení vyčerpána',
      text: 'Tento týden máte za sebou 56 hodin řízení.',
    },
  },
};
