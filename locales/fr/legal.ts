export default {
  title: 'Mentions légales',
  version: 'Version {{version}}',
  privacy: {
    title: 'Confidentialité',
    body: 'Tout le traitement se fait sur cet appareil. Le son n’est jamais enregistré et ne le quitte jamais. L’app n’a pas de compte, ne collecte aucune donnée et n’utilise pas le réseau. Seuls vos réglages et préréglages sont stockés, uniquement sur cet appareil.',
  },
  hearing: {
    title: 'Protection de l’audition',
    body: 'Le larsen et un son fort peuvent abîmer l’audition et les enceintes. Aucun anti-larsen n’évite tous les sifflements. Le limiteur plafonne le signal, pas le volume dans la salle, qui dépend de votre amplificateur. Commencez bas, montez lentement, faites la balance avant l’arrivée du public et gardez de quoi couper le son à portée de main.',
  },
  licence: {
    title: 'Licence',
    body: 'Cette app est un logiciel libre sous licence MIT, fourni sans garantie.',
  },
  thirdParty: {
    title: 'Licences de tiers',
    body: 'L’app repose sur les travaux ci-dessous. Touchez une entrée pour lire sa licence, en anglais.',
  },
}
