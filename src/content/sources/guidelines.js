// Society guidelines and consensus statements. The year is the one that the document is known by.
export const GUIDELINES = [
  {
    id: 'ase-eacvi-2015-chamber',
    society: 'ASE/EACVI',
    year: 2015,
    citation:
      'Lang RM, Badano LP, Mor-Avi V, et al. Recommendations for cardiac chamber quantification by echocardiography in adults: an update from the American Society of Echocardiography and the European Association of Cardiovascular Imaging. J Am Soc Echocardiogr. 2015;28(1):1-39.e14.',
    url: 'https://doi.org/10.1016/j.echo.2014.10.003',
  },
  {
    id: 'ase-2005-chamber',
    society: 'ASE',
    year: 2005,
    citation:
      "Lang RM, Bierig M, Devereux RB, et al. Recommendations for chamber quantification: a report from the American Society of Echocardiography's Guidelines and Standards Committee and the Chamber Quantification Writing Group. J Am Soc Echocardiogr. 2005;18(12):1440-1463.",
    url: 'https://doi.org/10.1016/j.echo.2005.10.005',
  },
  {
    id: 'ase-2025-right-heart',
    society: 'ASE',
    year: 2025,
    citation:
      'Mukherjee M, Rudski LG, Addetia K, et al. Guidelines for the echocardiographic assessment of the right heart in adults and special considerations in pulmonary hypertension: recommendations from the American Society of Echocardiography. J Am Soc Echocardiogr. 2025;38(3):141-186.',
    url: 'https://doi.org/10.1016/j.echo.2025.01.006',
  },
  {
    id: 'ase-2010-right-heart',
    society: 'ASE',
    year: 2010,
    citation:
      'Rudski LG, Lai WW, Afilalo J, et al. Guidelines for the echocardiographic assessment of the right heart in adults: a report from the American Society of Echocardiography. J Am Soc Echocardiogr. 2010;23(7):685-713.',
    url: 'https://doi.org/10.1016/j.echo.2010.05.010',
  },
  {
    id: 'ase-2025-diastolic',
    society: 'ASE',
    year: 2025,
    citation:
      'Nagueh SF, Sanborn DY, Oh JK, et al. Recommendations for the evaluation of left ventricular diastolic function by echocardiography and for heart failure with preserved ejection fraction diagnosis: an update from the American Society of Echocardiography. J Am Soc Echocardiogr. 2025;38(7):537-569.',
    url: 'https://doi.org/10.1016/j.echo.2025.03.011',
  },
  {
    id: 'ase-eacvi-2016-diastolic',
    society: 'ASE/EACVI',
    year: 2016,
    citation:
      'Nagueh SF, Smiseth OA, Appleton CP, et al. Recommendations for the evaluation of left ventricular diastolic function by echocardiography: an update from the American Society of Echocardiography and the European Association of Cardiovascular Imaging. J Am Soc Echocardiogr. 2016;29(4):277-314.',
    url: 'https://doi.org/10.1016/j.echo.2016.01.011',
  },
  {
    id: 'ase-eae-2009-diastolic',
    society: 'ASE/EAE',
    year: 2009,
    citation:
      'Nagueh SF, Appleton CP, Gillebert TC, et al. Recommendations for the evaluation of left ventricular diastolic function by echocardiography. J Am Soc Echocardiogr. 2009;22(2):107-133.',
    url: 'https://doi.org/10.1016/j.echo.2008.11.023',
  },
  {
    id: 'ase-2017-regurgitation',
    society: 'ASE',
    year: 2017,
    citation:
      'Zoghbi WA, Adams D, Bonow RO, et al. Recommendations for noninvasive evaluation of native valvular regurgitation: a report from the American Society of Echocardiography developed in collaboration with the Society for Cardiovascular Magnetic Resonance. J Am Soc Echocardiogr. 2017;30(4):303-371.',
    url: 'https://doi.org/10.1016/j.echo.2017.01.007',
  },
  {
    id: 'eacvi-ase-2017-aortic-stenosis',
    society: 'EACVI/ASE',
    year: 2017,
    citation:
      'Baumgartner H, Hung J, Bermejo J, et al. Recommendations on the echocardiographic assessment of aortic valve stenosis: a focused update from the European Association of Cardiovascular Imaging and the American Society of Echocardiography. J Am Soc Echocardiogr. 2017;30(4):372-392.',
    url: 'https://doi.org/10.1016/j.echo.2017.02.009',
  },
  {
    id: 'eae-ase-2009-stenosis',
    society: 'EAE/ASE',
    year: 2009,
    citation:
      'Baumgartner H, Hung J, Bermejo J, et al. Echocardiographic assessment of valve stenosis: EAE/ASE recommendations for clinical practice. J Am Soc Echocardiogr. 2009;22(1):1-23.',
    url: 'https://doi.org/10.1016/j.echo.2008.11.029',
  },
  {
    id: 'ase-2023-rheumatic',
    society: 'ASE',
    year: 2023,
    citation:
      'Pandian NG, Kim JK, Arias-Godinez JA, et al. Recommendations for the use of echocardiography in the evaluation of rheumatic heart disease: a report from the American Society of Echocardiography. J Am Soc Echocardiogr. 2023;36(1):3-28.',
    url: 'https://doi.org/10.1016/j.echo.2022.10.009',
  },
  {
    id: 'ase-2019-comprehensive-tte',
    society: 'ASE',
    year: 2019,
    citation:
      'Mitchell C, Rahko PS, Blauwet LA, et al. Guidelines for performing a comprehensive transthoracic echocardiographic examination in adults: recommendations from the American Society of Echocardiography. J Am Soc Echocardiogr. 2019;32(1):1-64.',
    url: 'https://doi.org/10.1016/j.echo.2018.06.004',
  },
  {
    id: 'ase-2024-prosthetic',
    society: 'ASE',
    year: 2024,
    citation:
      'Zoghbi WA, Jone PN, Chamsi-Pasha MA, et al. Guidelines for the evaluation of prosthetic valve function with cardiovascular imaging: a report from the American Society of Echocardiography. J Am Soc Echocardiogr. 2024;37(1):2-63.',
    url: 'https://doi.org/10.1016/j.echo.2023.10.004',
  },
  {
    id: 'ase-eacvi-2025-strain',
    society: 'ASE/EACVI',
    year: 2025,
    citation:
      'Thomas JD, Edvardsen T, Abraham T, et al. Clinical applications of strain echocardiography: a clinical consensus statement from the American Society of Echocardiography developed in collaboration with the European Association of Cardiovascular Imaging. J Am Soc Echocardiogr. 2025;38(11):985-1020.',
    url: 'https://doi.org/10.1016/j.echo.2025.07.007',
  },
  {
    id: 'ase-2013-pericardial',
    society: 'ASE',
    year: 2013,
    citation:
      'Klein AL, Abbara S, Agler DA, et al. American Society of Echocardiography clinical recommendations for multimodality cardiovascular imaging of patients with pericardial disease. J Am Soc Echocardiogr. 2013;26(9):965-1012.e15.',
    url: 'https://doi.org/10.1016/j.echo.2013.06.023',
  },
  {
    id: 'ase-2015-atrial-septal-defect',
    society: 'ASE',
    year: 2015,
    citation:
      'Silvestry FE, Cohen MS, Armsby LB, et al. Guidelines for the echocardiographic assessment of atrial septal defect and patent foramen ovale: from the American Society of Echocardiography and Society for Cardiac Angiography and Interventions. J Am Soc Echocardiogr. 2015;28(8):910-958.',
    url: 'https://doi.org/10.1016/j.echo.2015.05.015',
  },
  {
    id: 'ase-2002-doppler',
    society: 'ASE',
    year: 2002,
    citation:
      'Quiñones MA, Otto CM, Stoddard M, Waggoner A, Zoghbi WA. Recommendations for quantification of Doppler echocardiography. J Am Soc Echocardiogr. 2002;15(2):167-184.',
    url: 'https://doi.org/10.1067/mje.2002.120202',
  },
  {
    id: 'bse-2020-normal-intervals',
    society: 'BSE',
    year: 2020,
    citation:
      'Harkness A, Ring L, Augustine DX, Oxborough D, Robinson S, Sharma V. Normal reference intervals for cardiac dimensions and function for use in echocardiographic practice: a guideline from the British Society of Echocardiography. Echo Res Pract. 2020;7(1):G1-G18.',
    url: 'https://doi.org/10.1530/ERP-19-0050',
  },
  {
    id: 'bse-2021-aortic-stenosis',
    society: 'BSE',
    year: 2021,
    citation:
      'Ring L, Shah BN, Bhattacharyya S, et al. Echocardiographic assessment of aortic stenosis: a practical guideline from the British Society of Echocardiography. Echo Res Pract. 2021;8(1):G19-G59.',
    url: 'https://doi.org/10.1530/ERP-20-0035',
  },
  {
    id: 'esc-ers-2022-pulmonary-hypertension',
    society: 'ESC/ERS',
    year: 2022,
    citation:
      'Humbert M, Kovacs G, Hoeper MM, et al. 2022 ESC/ERS Guidelines for the diagnosis and treatment of pulmonary hypertension. Eur Heart J. 2022;43(38):3618-3731.',
    url: 'https://doi.org/10.1093/eurheartj/ehac237',
  },
  {
    id: 'esc-2024-aortic',
    society: 'ESC',
    year: 2024,
    citation:
      'Mazzolai L, Teixido-Tura G, Lanzi S, et al. 2024 ESC Guidelines for the management of peripheral arterial and aortic diseases. Eur Heart J. 2024;45(36):3538-3700.',
    url: 'https://doi.org/10.1093/eurheartj/ehae179',
  },
  {
    id: 'acc-aha-2022-aortic',
    society: 'ACC/AHA',
    year: 2022,
    citation:
      'Isselbacher EM, Preventza O, Hamilton Black J 3rd, et al. 2022 ACC/AHA Guideline for the diagnosis and management of aortic disease. Circulation. 2022;146(24):e334-e482.',
    url: 'https://doi.org/10.1161/CIR.0000000000001106',
  },
  {
    id: 'acc-aha-2020-valve',
    society: 'ACC/AHA',
    year: 2020,
    citation:
      'Otto CM, Nishimura RA, Bonow RO, et al. 2020 ACC/AHA Guideline for the management of patients with valvular heart disease. Circulation. 2021;143(5):e72-e227.',
    url: 'https://doi.org/10.1161/CIR.0000000000000923',
  },
  {
    id: 'aha-acc-2024-hypertrophic-cardiomyopathy',
    society: 'AHA/ACC',
    year: 2024,
    citation:
      'Ommen SR, Ho CY, Asif IM, et al. 2024 AHA/ACC/AMSSM/HRS/PACES/SCMR Guideline for the management of hypertrophic cardiomyopathy. Circulation. 2024;149(23):e1239-e1311.',
    url: 'https://doi.org/10.1161/CIR.0000000000001250',
  },
  {
    id: 'esc-2025-pericarditis',
    society: 'ESC',
    year: 2025,
    citation:
      'Schulz-Menger J, Collini V, Gröschel J, et al. 2025 ESC Guidelines for the management of myocarditis and pericarditis. Eur Heart J. 2025;46(40):3952-4041.',
    url: 'https://doi.org/10.1093/eurheartj/ehaf192',
  },
  {
    id: 'aha-2002-segmentation',
    society: 'AHA',
    year: 2002,
    citation:
      'Cerqueira MD, et al. Standardized myocardial segmentation and nomenclature for tomographic imaging of the heart. Circulation. 2002;105:539-542.',
    url: 'https://doi.org/10.1161/hc0402.102975',
  },
];
