// Original papers. Each is labelled by its first author.
export const STUDIES = [
  {
    id: 'mosteller-1987',
    year: 1987,
    citation:
      'Mosteller RD. Simplified calculation of body-surface area. N Engl J Med. 1987;317(17):1098.',
    url: 'https://doi.org/10.1056/NEJM198710223171717',
  },
  {
    id: 'devereux-1986',
    year: 1986,
    citation:
      'Devereux RB, Alonso DR, Lutas EM, et al. Echocardiographic assessment of left ventricular hypertrophy: comparison to necropsy findings. Am J Cardiol. 1986;57(6):450-458.',
    url: 'https://doi.org/10.1016/0002-9149(86)90771-X',
  },
  {
    id: 'teichholz-1976',
    year: 1976,
    citation:
      'Teichholz LE, Kreulen T, Herman MV, Gorlin R. Problems in echocardiographic volume determinations: echocardiographic-angiographic correlations in the presence or absence of asynergy. Am J Cardiol. 1976;37(1):7-11.',
    url: 'https://doi.org/10.1016/0002-9149(76)90491-4',
  },
  {
    id: 'hatle-1979',
    year: 1979,
    citation:
      'Hatle L, Angelsen B, Tromsdal A. Noninvasive assessment of atrioventricular pressure half-time by Doppler ultrasound. Circulation. 1979;60(5):1096-1104.',
    url: 'https://doi.org/10.1161/01.CIR.60.5.1096',
  },
  {
    id: 'wilkins-1988',
    year: 1988,
    citation:
      'Wilkins GT, Weyman AE, Abascal VM, Block PC, Palacios IF. Percutaneous balloon dilatation of the mitral valve: an analysis of echocardiographic variables related to outcome and the mechanism of dilatation. Br Heart J. 1988;60(4):299-308.',
    url: 'https://doi.org/10.1136/hrt.60.4.299',
  },
  {
    id: 'yock-1984',
    year: 1984,
    citation:
      'Yock PG, Popp RL. Noninvasive estimation of right ventricular systolic pressure by Doppler ultrasound in patients with tricuspid regurgitation. Circulation. 1984;70(4):657-662.',
    url: 'https://doi.org/10.1161/01.CIR.70.4.657',
  },
  {
    id: 'fincke-2004',
    year: 2004,
    citation:
      'Fincke R, Hochman JS, Lowe AM, et al. Cardiac power is the strongest hemodynamic correlate of mortality in cardiogenic shock: a report from the SHOCK trial registry. J Am Coll Cardiol. 2004;44(2):340-348.',
    url: 'https://doi.org/10.1016/j.jacc.2004.03.060',
  },
  {
    id: 'garcia-2000',
    year: 2000,
    citation:
      'Garcia D, Pibarot P, Dumesnil JG, Sakr F, Durand LG. Assessment of aortic valve stenosis severity: a new index based on the energy loss concept. Circulation. 2000;101(7):765-771.',
    url: 'https://doi.org/10.1161/01.CIR.101.7.765',
  },
  {
    id: 'hachicha-2009',
    year: 2009,
    citation:
      'Hachicha Z, Dumesnil JG, Pibarot P. Usefulness of the valvuloarterial impedance to predict adverse outcome in asymptomatic aortic stenosis. J Am Coll Cardiol. 2009;54(11):1003-1011.',
    url: 'https://doi.org/10.1016/j.jacc.2009.04.079',
  },
  {
    id: 'blais-2006',
    year: 2006,
    citation:
      'Blais C, Burwash IG, Mundigler G, et al. Projected valve area at normal flow rate improves the assessment of stenosis severity in patients with low-flow, low-gradient aortic stenosis: the multicenter TOPAS study. Circulation. 2006;113(5):711-721.',
    url: 'https://doi.org/10.1161/CIRCULATIONAHA.105.557678',
  },
  {
    id: 'abbas-2003',
    year: 2003,
    citation:
      'Abbas AE, Fortuin FD, Schiller NB, Appleton CP, Moreno CA, Lester SJ. A simple method for noninvasive estimation of pulmonary vascular resistance. J Am Coll Cardiol. 2003;41(6):1021-1027.',
    url: 'https://doi.org/10.1016/S0735-1097(02)02973-X',
  },
  {
    id: 'aduen-2009',
    year: 2009,
    citation:
      'Aduen JF, Castello R, Lozano MM, et al. An alternative echocardiographic method to estimate mean pulmonary artery pressure: diagnostic and clinical implications. J Am Soc Echocardiogr. 2009;22(7):814-819.',
    url: 'https://doi.org/10.1016/j.echo.2009.04.007',
  },
  {
    id: 'nagueh-1997',
    year: 1997,
    citation:
      'Nagueh SF, Middleton KJ, Kopelen HA, Zoghbi WA, Quiñones MA. Doppler tissue imaging: a noninvasive technique for evaluation of left ventricular relaxation and estimation of filling pressures. J Am Coll Cardiol. 1997;30(6):1527-1533.',
    url: 'https://doi.org/10.1016/S0735-1097(97)00344-6',
  },
  {
    id: 'bargiggia-1989',
    year: 1989,
    citation:
      'Bargiggia GS, Bertucci C, Recusani F, et al. A new method for estimating left ventricular dP/dt by continuous wave Doppler-echocardiography: validation studies at cardiac catheterization. Circulation. 1989;80(5):1287-1292.',
    url: 'https://doi.org/10.1161/01.CIR.80.5.1287',
  },
  {
    id: 'tei-1995',
    year: 1995,
    citation:
      'Tei C, Ling LH, Hodge DO, et al. New index of combined systolic and diastolic myocardial performance: a simple and reproducible measure of cardiac function. J Cardiol. 1995;26(6):357-366.',
    url: 'https://pubmed.ncbi.nlm.nih.gov/8558414/',
  },
  {
    id: 'phelan-2012',
    year: 2012,
    citation:
      'Phelan D, Collier P, Thavendiranathan P, et al. Relative apical sparing of longitudinal strain using two-dimensional speckle-tracking echocardiography is both sensitive and specific for the diagnosis of cardiac amyloidosis. Heart. 2012;98(19):1442-1448.',
    url: 'https://doi.org/10.1136/heartjnl-2012-302353',
  },
  {
    id: 'gorcsan-1991',
    year: 1991,
    citation:
      'Gorcsan J 3rd, Snow FR, Paulsen W, Nixon JV. Noninvasive estimation of left atrial pressure in patients with congestive heart failure and mitral regurgitation by Doppler echocardiography. Am Heart J. 1991;121(3):858-863.',
    url: 'https://doi.org/10.1016/0002-8703(91)90199-r',
  },
  {
    id: 'nishimura-1988',
    year: 1988,
    citation:
      'Nishimura RA, Tajik AJ. Determination of left-sided pressure gradients by utilizing Doppler aortic and mitral regurgitant signals: validation by simultaneous dual catheter and Doppler studies. J Am Coll Cardiol. 1988;11(2):317-321.',
    url: 'https://doi.org/10.1016/0735-1097(88)90096-4',
  },
  {
    id: 'hahn-2017',
    year: 2017,
    citation:
      'Hahn RT, Zamorano JL. The need for a new tricuspid regurgitation grading scheme. Eur Heart J Cardiovasc Imaging. 2017;18(12):1342-1343.',
    url: 'https://doi.org/10.1093/ehjci/jex139',
  },
  {
    id: 'leye-2009',
    year: 2009,
    citation:
      'Leye M, et al. Size-adjusted left ventricular outflow tract diameter reference values: a safeguard for the evaluation of the severity of aortic stenosis. J Am Soc Echocardiogr. 2009;22(5):445-451.',
    url: 'https://doi.org/10.1016/j.echo.2009.02.007',
  },
  {
    id: 'schick-2023',
    year: 2023,
    citation:
      'Schick AL, Kaine JC, Al-Sadhan NA, et al. Focused cardiac ultrasound with mitral annular plane systolic excursion (MAPSE) detection of left ventricular dysfunction. Am J Emerg Med. 2023;68:52-58.',
    url: 'https://doi.org/10.1016/j.ajem.2023.03.018',
  },
  {
    id: 'wang-2023',
    year: 2023,
    citation:
      'Wang YH, Sun L, Li SW, et al. Normal reference values for mitral annular plane systolic excursion by motion-mode and speckle tracking echocardiography: a prospective, multicentre, population-based study. Eur Heart J Cardiovasc Imaging. 2023;24(10):1384-1393.',
    url: 'https://doi.org/10.1093/ehjci/jead187',
  },
  {
    id: 'mckaigney-2014',
    year: 2014,
    citation:
      'McKaigney CJ, et al. E-point septal separation: a bedside tool for emergency physician assessment of left ventricular ejection fraction. Am J Emerg Med. 2014;32(6):493-497.',
    url: 'https://doi.org/10.1016/j.ajem.2014.01.045',
  },
  {
    id: 'wolak-2008',
    year: 2008,
    citation:
      'Wolak A, Gransar H, Thomson LEJ, et al. Aortic size assessment by noncontrast cardiac computed tomography: normal limits by age, gender, and body surface area. JACC Cardiovasc Imaging. 2008;1(2):200-209.',
    url: 'https://doi.org/10.1016/j.jcmg.2007.11.005',
  },
];
