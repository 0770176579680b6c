export const camera = {
  starting: 'Fotoaparát se spouští',
  takePhoto: 'Vyfotit',
  addPhoto: 'Přidat fotku',
  retakePhoto: 'Vyfotit znovu',
  removePhoto: 'Odebrat fotku',
  gallery: 'Galerie',
  torchOn: 'Zapnout svítilnu',
  torchOff: 'Vypnout svítilnu',
  allow: 'Povolit fotoaparát',
  openSettings: 'Otevřít nastavení',
  hints: {
    photo: 'Celá strana musí být v rámečku',
    scan: 'Namiřte fotoaparát na kód',
    result: 'Kód načten',
  },
  problems: {
    notAsked: {
      title: 'Použití fotoaparátu',
      photo: 'Kilopost používá fotoaparát k focení dokladů pro dispečink.',
      scan: 'Kilopost čte fotoaparátem štítky. Žádný snímek se neukládá.',
    },
    denied: {
      title: 'Fotoaparát není povolen',
      photo:
        'K focení je potřeba fotoaparát. Povolte ho, nebo použijte galerii.',
      scan: 'Ke čtení štítků je potřeba fotoaparát. Povolte ho, nebo kód zadejte.',
    },
    blocked: {
      title: 'Fotoaparát je zakázaný',
      photo:
        'K focení je potřeba fotoaparát. Povolte ho v nastavení, nebo použijte galerii.',
      scan: 'Ke čtení štítků je potřeba fotoaparát. Povolte ho v nastavení, nebo kód zadejte.',
    },
    missing: {
      title: 'Fotoaparát nenalezen',
      photo:
        'Použijte galerii. Pokud zařízení fotoaparát má, restartujte Kilopost.',
      scan: 'Zadejte kód ručně. Pokud zařízení fotoaparát má, restartujte Kilopost.',
    },
    failed: {
      title: 'Fotoaparát se zastavil',
      photo:
        'Možná ho používá jiná aplikace. Zkuste to znovu, nebo použijte galerii.',
      scan: 'Možná ho používá jiná aplikace. Zkuste to znovu, nebo kód zadejte.',
    },
  },
};
