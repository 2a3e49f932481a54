export default {
  problem: {
    notAsked: {
      title: 'Falta el acceso al micrófono',
      message: 'Sin él no pasa el sonido. No se graba nada.',
    },
    refused: {
      title: 'Acceso al micrófono denegado',
      message: 'No pasará el sonido hasta que lo permita.',
    },
    expired: {
      title: 'El acceso al micrófono terminó',
      message: 'El sonido se detuvo. Permítalo de nuevo, y no solo por esta vez.',
    },
    blocked: {
      title: 'Acceso al micrófono desactivado',
      message: 'Active el micrófono para esta app en los ajustes del teléfono y vuelva.',
    },
    blockedSite: {
      title: 'El micrófono está bloqueado',
      message: 'Pulse el icono junto a la dirección web y permita el micrófono.',
    },
    restricted: {
      title: 'El micrófono está restringido',
      message: 'Una norma de este dispositivo lo bloquea. Consulte a quien lo administra.',
    },
    restrictedSite: {
      title: 'Este navegador no puede usar el micrófono',
      message: 'Permítalo en los ajustes de privacidad del sistema y abra esta página con https.',
    },
    noMicrophone: {
      title: 'No se encontró ningún micrófono',
      message: 'Conecte un micrófono o una interfaz de audio USB.',
    },
  },
  remedy: {
    ask: 'Permitir micrófono',
    openSettings: 'Abrir ajustes',
    checkAgain: 'Volver a comprobar',
  },
}
