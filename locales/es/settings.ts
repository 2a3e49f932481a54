export default {
  title: 'Ajustes',
  general: 'General',
  legalHint: 'Privacidad, audición, licencias y versión',
  reset: {
    heading: 'Empezar de nuevo',
    hint: 'Devuelve todo a sus valores predeterminados. Sus presets se conservan.',
    action: 'Restablecer todos los ajustes',
    title: '¿Restablecer todos los ajustes?',
    description:
      'Se silencia el sonido y se desactiva Predict. Todos los controles, los dispositivos de audio y el idioma vuelven a sus valores predeterminados. Sus presets se conservan.',
    confirm: 'Silenciar y restablecer',
    done: 'Ajustes restablecidos',
    doneHint: 'El sonido queda silenciado hasta que lo active.',
  },
  storage: {
    unsaved: 'Sus ajustes no se están guardando',
    unsavedHint: 'El almacenamiento está lleno o bloqueado. El sonido no se ve afectado.',
    retry: 'Reintentar',
    settings: 'Se usan los ajustes predeterminados',
    presets: 'No se pudieron cargar algunos presets',
    unreadable: 'No se pudo leer el archivo guardado. Se ha conservado, no borrado.',
    newer:
      'El archivo guardado es de una versión más reciente de la app. Se ha conservado, no borrado.',
    partial: 'Parte del archivo guardado estaba dañada. Se cargó el resto y se conservó una copia.',
  },
}
