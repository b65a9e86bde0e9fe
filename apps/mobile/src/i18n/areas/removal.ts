const en = {
  photo: {
    title: 'Remove this photo?',
    message: 'It is deleted from this session and will not be sent.',
    confirm: 'Remove',
  },
  entry: {
    title: 'Drop this entry?',
    message: 'Its value, note and photos are deleted from this session.',
    confirm: 'Drop entry',
  },
  entryNamed: 'Drop %{item}',
  draft: {
    title: 'Discard this draft?',
    message: 'Its values, notes and photos are deleted from the phone. This cannot be undone.',
    confirm: 'Discard',
  },
  session: {
    title: 'Discard this session?',
    message: 'It has not been sent. Its values, notes and photos are deleted for good.',
    confirm: 'Discard',
  },
  maybeSent:
    'It will be deleted from this phone. An earlier try may have reached the server; if so, that version will come back as Sent.',
};

const es: typeof en = {
  photo: {
    title: '¿Quitar esta foto?',
    message: 'Se borra de esta sesión y no se enviará.',
    confirm: 'Quitar',
  },
  entry: {
    title: '¿Quitar esta partida?',
    message: 'Su avance, su nota y sus fotos se borran de esta sesión.',
    confirm: 'Quitar partida',
  },
  entryNamed: 'Quitar %{item}',
  draft: {
    title: '¿Descartar este borrador?',
    message: 'Su avance, sus notas y sus fotos se borran del teléfono. No se puede deshacer.',
    confirm: 'Descartar',
  },
  session: {
    title: '¿Descartar esta sesión?',
    message: 'Aún no se envía. Su avance, sus notas y sus fotos se borran para siempre.',
    confirm: 'Descartar',
  },
  maybeSent:
    'Se borrará de este teléfono. Un intento anterior pudo llegar al servidor; si fue así, esa versión volverá como Enviada.',
};

export const removal = { en, es };
