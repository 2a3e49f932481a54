export default {
  title: 'Información legal',
  version: 'Versión {{version}}',
  privacy: {
    title: 'Privacidad',
    body: 'Todo el procesamiento se realiza en este dispositivo. El audio nunca se graba ni sale de él. La app no tiene cuentas, no recopila datos y no usa la red. Solo se guardan sus ajustes y presets, y solo en este dispositivo.',
  },
  hearing: {
    title: 'Protección auditiva',
    body: 'El acople y el sonido fuerte pueden dañar el oído y los altavoces. Ningún supresor evita todos los acoples. El limitador limita la señal, no el volumen en la sala, que depende de su amplificador. Empiece bajo, suba despacio, haga una prueba de sonido antes de que llegue el público y tenga a mano cómo silenciar.',
  },
  licence: {
    title: 'Licencia',
    body: 'Esta app es de código abierto con licencia MIT y se ofrece sin garantía.',
  },
  thirdParty: {
    title: 'Licencias de terceros',
    body: 'La app se basa en los trabajos siguientes. Toque una entrada para leer su licencia, en inglés.',
  },
}
