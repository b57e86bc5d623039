// Everything that the label map can name. Rows are [id, name, abbreviation].
const ROWS_BY_KIND = {
  other: [
    ['none', 'Outside the body', ''],
    ['chest-wall', 'Chest or abdominal wall', 'Wall'],
    ['fat', 'Fat and connective tissue', 'Fat'],
    ['lung', 'Lung', 'Lung'],
    ['bowel', 'Bowel and mesentery', 'Bowel'],
    ['liver', 'Liver', 'Liver'],
    ['stomach', 'Stomach', 'Stomach'],
    ['rib', 'Rib', 'Rib'],
    ['costal-cartilage', 'Costal cartilage', 'Cartilage'],
    ['sternum', 'Sternum', 'Sternum'],
    ['spine', 'Spine', 'Spine'],
    ['pericardium', 'Pericardium', 'Pericardium'],
    ['pericardial-effusion', 'Pericardial effusion', 'Effusion'],
    ['chordae', 'Chordae tendineae', 'Chordae'],
  ],
  chamber: [
    ['left-ventricle', 'Left ventricle', 'LV'],
    ['lvot', 'Left ventricular outflow tract', 'LVOT'],
    ['right-ventricle', 'Right ventricle', 'RV'],
    ['rvot', 'Right ventricular outflow tract', 'RVOT'],
    ['left-atrium', 'Left atrium', 'LA'],
    ['left-atrial-appendage', 'Left atrial appendage', 'LAA'],
    ['right-atrium', 'Right atrium', 'RA'],
  ],
  valve: [
    ['mitral-valve', 'Mitral valve', 'MV'],
    ['tricuspid-valve', 'Tricuspid valve', 'TV'],
    ['aortic-valve', 'Aortic valve', 'AV'],
    ['pulmonary-valve', 'Pulmonary valve', 'PV'],
  ],
  vessel: [
    ['aortic-root', 'Aortic root', 'Ao'],
    ['ascending-aorta', 'Ascending aorta', 'Asc Ao'],
    ['aortic-arch', 'Aortic arch', 'Arch'],
    ['descending-aorta', 'Descending aorta', 'Desc Ao'],
    ['abdominal-aorta', 'Abdominal aorta', 'Abd Ao'],
    ['brachiocephalic-artery', 'Brachiocephalic artery', 'BCA'],
    ['left-common-carotid-artery', 'Left common carotid artery', 'LCCA'],
    ['left-subclavian-artery', 'Left subclavian artery', 'LSA'],
    ['coeliac-trunk', 'Coeliac trunk', 'Coeliac'],
    ['superior-mesenteric-artery', 'Superior mesenteric artery', 'SMA'],
    ['pulmonary-artery', 'Main pulmonary artery', 'PA'],
    ['right-pulmonary-artery', 'Right pulmonary artery', 'RPA'],
    ['left-pulmonary-artery', 'Left pulmonary artery', 'LPA'],
    ['pulmonary-vein', 'Pulmonary vein', 'Pulm vein'],
    ['coronary-sinus', 'Coronary sinus', 'CS'],
    ['superior-vena-cava', 'Superior vena cava', 'SVC'],
    ['inferior-vena-cava', 'Inferior vena cava', 'IVC'],
    ['hepatic-vein', 'Hepatic vein', 'HV'],
    ['portal-vein', 'Portal vein', 'Portal vein'],
  ],
  wall: [
    ['interventricular-septum', 'Interventricular septum', 'IVS'],
    ['anterior-wall', 'Anterior wall', 'Ant'],
    ['lateral-wall', 'Anterolateral wall', 'Lat'],
    ['posterior-wall', 'Inferolateral (posterior) wall', 'PW'],
    ['inferior-wall', 'Inferior wall', 'Inf'],
    ['lv-apex', 'Left ventricular apex', 'Apex'],
    ['rv-free-wall', 'Right ventricular free wall', 'RV wall'],
    ['interatrial-septum', 'Interatrial septum', 'IAS'],
    ['atrial-wall', 'Atrial wall', 'Atrial wall'],
    ['aortic-wall', 'Aortic wall', 'Ao wall'],
    [
      'anterolateral-papillary-muscle',
      'Anterolateral papillary muscle',
      'ALPM',
    ],
    [
      'posteromedial-papillary-muscle',
      'Posteromedial papillary muscle',
      'PMPM',
    ],
    ['moderator-band', 'Moderator band', 'MB'],
  ],
};

/** A label map stores indices into this list; index 0 is `none`. */
export const STRUCTURES = Object.entries(ROWS_BY_KIND).flatMap(([kind, rows]) =>
  rows.map(([id, name, abbreviation]) => ({ id, name, abbreviation, kind })),
);

const INDEX_BY_ID = new Map(STRUCTURES.map(({ id }, index) => [id, index]));

export function getStructureIndex(structureId) {
  if (!INDEX_BY_ID.has(structureId)) {
    throw new Error(`Unknown structureId "${structureId}"`);
  }
  return INDEX_BY_ID.get(structureId);
}

export const getStructure = structureId =>
  STRUCTURES[getStructureIndex(structureId)];
