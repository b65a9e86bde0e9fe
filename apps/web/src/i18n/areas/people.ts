import { defineArea } from '../defineArea';

export const people = defineArea(
  {
    hint: "Everyone with an account. Roles are given on each project's Members page.",
    search: 'Search people',
    person: 'Person',
    status: 'Status',
    standing: { active: 'Active', invited: 'Invited', deactivated: 'Deactivated' },
    invite: 'Invite someone',
    admin: 'Admin',
    adminHint: 'Manages every project, budget and person.',
    active: 'Active',
    activeHint: 'Untick to lock the account at once. Their past work is kept.',
    createLink: 'Create link',
    newLink: 'New password link',
    newLinkFor: 'New password link for %{name}',
    newLinkHint: 'For a forgotten password or a lost invitation. Whoever opens the link sets the password.',
    linkFor: 'Link for %{name}',
    link: 'One-time link',
    linkHint:
      'No email is sent: pass this link on yourself. It works once, until %{expires}, and is not shown again.',
    copy: 'Copy link',
    copied: 'Copied',
  },
  {
    hint: 'Todas las personas con cuenta. Los roles se asignan en el Equipo de cada obra.',
    search: 'Buscar personas',
    person: 'Persona',
    status: 'Estado',
    standing: { active: 'Activa', invited: 'Invitada', deactivated: 'Desactivada' },
    invite: 'Invitar a alguien',
    admin: 'Administrador',
    adminHint: 'Gestiona todas las obras, presupuestos y personas.',
    active: 'Cuenta activa',
    activeHint: 'Desmárcala para bloquear la cuenta de inmediato. Su trabajo anterior se conserva.',
    createLink: 'Crear enlace',
    newLink: 'Nuevo enlace de contraseña',
    newLinkFor: 'Nuevo enlace de contraseña para %{name}',
    newLinkHint:
      'Para una contraseña olvidada o una invitación perdida. Quien abra el enlace elige la contraseña.',
    linkFor: 'Enlace para %{name}',
    link: 'Enlace de un solo uso',
    linkHint:
      'No se envía ningún correo: comparte tú este enlace. Sirve una vez, hasta el %{expires}, y no se vuelve a mostrar.',
    copy: 'Copiar enlace',
    copied: 'Copiado',
  },
);
